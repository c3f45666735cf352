import type { Meta, StoryObj } from '@storybook/react-vite';
import { SettingsView } from './SettingsScreen.view';

const meta = {
  title: 'Account/Settings',
  component: SettingsView,
  args: {
    appearance: { language: 'system', theme: 'system' },
    alertNotifications: { isEnabled: false, setEnabled() {} },
    ticketNotifications: { isEnabled: true, setEnabled() {} },
    version: '1.0.0',
    onBack() {},
    onChangeAppearance() {},
    async onClearHistory() {},
    onOpenUrl() {},
  },
} satisfies Meta<typeof SettingsView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
