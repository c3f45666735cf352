import type { Meta, StoryObj } from '@storybook/react-vite';
import { NO_CONNECTION } from '../../constants/errorCodes';
import { PendingView } from './PendingScreen.view';

const meta = {
  title: 'Common/Opening a link',
  component: PendingView,
  args: { title: 'Connection', errorCode: null, onRetry() {}, onBack() {} },
} satisfies Meta<typeof PendingView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Loading: Story = {};

export const NotFound: Story = { args: { errorCode: 'journey_not_found' } };

export const Offline: Story = { args: { errorCode: NO_CONNECTION } };
