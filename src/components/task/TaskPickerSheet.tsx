import type { ReactNode } from 'react';
import { Sheet } from '../Sheet';
import { TaskPicker, type TaskPickerProps } from './TaskPicker';

interface TaskPickerSheetProps extends TaskPickerProps {
  isOpen: boolean;
  title: string;
}

export function TaskPickerSheet({
  isOpen,
  title,
  ...pickerProps
}: TaskPickerSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} layout="list" onClose={pickerProps.onClose}>
      <TaskPicker {...pickerProps} />
    </Sheet>
  );
}
