import type { Meta, StoryObj } from '@storybook/react-vite';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { SAMPLE_LINES } from '../../../../../dev/fakes/app/samples/sampleLines';
import { TONES, type Tone } from '../../theme';
import { ActionMenu, ConfirmationModal, showToast } from '../modals';
import {
  Badge,
  Banner,
  Button,
  Card,
  Chip,
  Divider,
  IconButton,
  LineBadge,
  ListRow,
  Row,
  Screen,
  SegmentedControl,
  Stepper,
  SwitchRow,
  TextField,
} from '.';

function Gallery() {
  const [count, setCount] = useState(2);
  const [isEnabled, setIsEnabled] = useState(true);
  const [openModal, setOpenModal] = useState<'menu' | 'confirmation' | null>(
    null,
  );
  const closeModal = () => setOpenModal(null);
  const toggleEnabled = () => setIsEnabled(!isEnabled);
  const showSampleToast = () =>
    showToast('Toast', { label: 'Action', onPress: toggleEnabled });
  return (
    <Screen
      title="Primitives"
      actions={
        <IconButton
          icon={TriangleAlert}
          label="Icon button"
          count={count}
          onPress={showSampleToast}
        />
      }
      header={
        <SegmentedControl
          label="Count"
          options={[1, 2, 3].map(value => ({ value, label: String(value) }))}
          value={count}
          onChange={setCount}
        />
      }
      footer={<Button icon={Search} label="Toast" onPress={showSampleToast} />}
    >
      <Banner
        title="Banner"
        message="With a message"
        onPress={showSampleToast}
      />
      <Row canWrap>
        {Object.values(SAMPLE_LINES).map(line => (
          <LineBadge key={line.lineId} line={line} />
        ))}
        {Object.keys(TONES).map(tone => (
          <Badge key={tone} tone={tone as Tone} label={tone} />
        ))}
      </Row>
      <Row canWrap>
        <Chip
          role="radio"
          label="Radio"
          isSelected={isEnabled}
          onPress={toggleEnabled}
        />
        <Chip
          role="checkbox"
          label="Checkbox"
          isSelected={isEnabled}
          onPress={toggleEnabled}
        />
        <Stepper
          label="Count"
          value={count}
          min={1}
          max={3}
          onChange={setCount}
        />
      </Row>
      <TextField
        label="Text field"
        hint="A hint"
        error={isEnabled ? null : 'An error'}
      />
      <Card isList>
        <SwitchRow
          title="Switch row"
          value={isEnabled}
          onChange={setIsEnabled}
        />
        <Divider />
        <ListRow
          title="Action menu"
          hasChevron
          onPress={() => setOpenModal('menu')}
        />
      </Card>
      <ActionMenu
        isOpen={openModal === 'menu'}
        title="Action menu"
        actions={[
          {
            label: 'Confirmation',
            icon: TriangleAlert,
            isDestructive: true,
            onPress: () => setOpenModal('confirmation'),
          },
        ]}
        onClose={closeModal}
      />
      <ConfirmationModal
        isOpen={openModal === 'confirmation'}
        title="Confirmation"
        message="The message names the consequence."
        confirmLabel="Confirm"
        isDestructive
        onConfirm={closeModal}
        onCancel={closeModal}
      />
    </Screen>
  );
}

const meta = { title: 'Primitives', component: Gallery } satisfies Meta<
  typeof Gallery
>;

export default meta;

export const All: StoryObj<typeof meta> = {};
