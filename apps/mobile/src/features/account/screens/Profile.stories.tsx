import type { Meta, StoryObj } from '@storybook/react-vite';
import { SAMPLE_PROFILE } from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { ProfileView } from './ProfileScreen.view';

const createField = (value: string, isInvalid = false) => ({
  value,
  isInvalid,
  onChangeText() {},
});

const meta = {
  title: 'Account/Profile',
  component: ProfileView,
  args: {
    nameField: createField(SAMPLE_PROFILE.name),
    birthDateField: createField('31.12.1990'),
    errorCode: null,
    isSaving: false,
    isConfirmingDiscard: false,
    onBack() {},
    onDiscard() {},
    onKeepEditing() {},
    onSave() {},
  },
} satisfies Meta<typeof ProfileView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Filled: Story = {};

export const Invalid: Story = {
  args: {
    nameField: createField('A', true),
    birthDateField: createField('31.02.1990', true),
  },
};

export const Saving: Story = { args: { isSaving: true } };

export const Offline: Story = { args: { errorCode: 'no_connection' } };

export const UnsavedChanges: Story = { args: { isConfirmingDiscard: true } };
