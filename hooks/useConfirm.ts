import { createContext, use } from 'react';

export type Question = {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Makes the confirming button red, for when going on loses something. */
  danger?: boolean;
  /** Asks in a dialog instead of a sheet: for a question that interrupts what the user set out to do. */
  interrupts?: boolean;
};

export const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(
  async () => false,
);

export const useConfirm = () => use(ConfirmContext);
