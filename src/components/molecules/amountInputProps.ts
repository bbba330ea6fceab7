import type {TextInputProps} from 'react-native';

// An amount input has no mask: one would turn a pasted "-5" or "1.005" into another amount.
export const AMOUNT_INPUT_PROPS = {
  inputMode: 'decimal',
  placeholder: '0.00',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'done',
  // Longer than any valid amount, so truncated text is still refused.
  maxLength: 32,
} as const satisfies TextInputProps;
