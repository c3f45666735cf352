import type { Meta, StoryObj } from '@storybook/react-vite';
import { PaymentView } from './PaymentScreen.view';

const meta = {
  title: 'Shop/Payment',
  component: PaymentView,
  args: {
    approvalUrl: 'https://paypal.example/checkoutnow',
    hasPageError: false,
    onClose() {},
    onOpenInBrowser() {},
    onPageError() {},
    onReload() {},
    onUrlChange() {},
  },
} satisfies Meta<typeof PaymentView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Approval: Story = {};

export const PageError: Story = { args: { hasPageError: true } };
