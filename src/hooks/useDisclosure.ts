import { useState } from 'react';

interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The open or closed state of a sheet or picker. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
