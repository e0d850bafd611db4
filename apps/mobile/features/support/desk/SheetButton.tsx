import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';

interface Props {
  label: string;
  danger?: boolean;
  children: (close: () => void) => ReactNode;
}

/** A button that opens its sheet. The sheet is mounted anew each time, so that it starts from the present figures. */
export function SheetButton({ label, danger, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button small variant={danger ? 'dangerLink' : 'secondary'} label={label} onPress={() => setOpen(true)} />
      {isOpen && children(() => setOpen(false))}
    </>
  );
}
