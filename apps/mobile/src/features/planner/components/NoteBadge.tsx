import Accessibility from 'lucide-react-native/icons/accessibility';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Badge, type IconComponent } from '../../../components/ui';
import type { Tone } from '../../../theme';
import type { JourneyNote } from '../utils/journeyNotes';

const NOTE_STYLES: Record<JourneyNote, { tone: Tone; icon?: IconComponent }> = {
  cancelled: { tone: 'danger', icon: X },
  missedTransfer: { tone: 'danger', icon: X },
  tightTransfer: { tone: 'warning' },
  disruption: { tone: 'warning', icon: TriangleAlert },
  lastJourney: { tone: 'primary', icon: Moon },
  stepFree: { tone: 'success', icon: Accessibility },
  stepFreeUnknown: { tone: 'neutral', icon: Accessibility },
  notStepFree: { tone: 'danger', icon: Accessibility },
};

export function NoteBadge({ note }: { note: JourneyNote }) {
  const { t } = useTranslation();
  return <Badge label={t(`journey.notes.${note}`)} {...NOTE_STYLES[note]} />;
}
