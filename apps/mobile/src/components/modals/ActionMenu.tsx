import { View } from 'react-native';
import { ListRow, type IconComponent, type LabeledAction } from '../ui';
import { Sheet } from './Sheet';

interface MenuAction extends LabeledAction {
  icon: IconComponent;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  isOpen: boolean;
  title: string;
  actions: MenuAction[];
  /** Also called before the chosen action. */
  onClose(): void;
}

export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            color={isDestructive ? 'danger' : undefined}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
