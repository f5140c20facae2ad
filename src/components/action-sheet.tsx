import { ListGroup, ListRow, type ListRowProps } from './list';
import { Sheet, SheetRows, type SheetProps } from './sheet';

export type SheetAction = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDestructive' | 'disabled'> & {
  onPress: () => void;
};

type ActionSheetProps = Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> & { actions: SheetAction[] };

/** A list of actions. Pressing one closes the sheet and then runs the action. */
export function ActionSheet({ actions, ...props }: ActionSheetProps) {
  return (
    <Sheet {...props}>
      <SheetRows>
        <ListGroup>
          {actions.map((action) => (
            <ListRow
              key={action.title}
              {...action}
              accessory={false}
              onPress={() => {
                props.onClose();
                action.onPress();
              }}
            />
          ))}
        </ListGroup>
      </SheetRows>
    </Sheet>
  );
}
