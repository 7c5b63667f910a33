export { NegativeBalanceNotice } from './components/NegativeBalanceNotice';
export { RateAgeCaption } from './components/RateAgeCaption';
export type { RateQueryState } from './components/RateAgeCaption';
export { SendHomeButton } from './components/SendHomeButton';
export { TopUpButton } from './components/TopUpButton';
export { WalletAmountPanel } from './components/WalletAmountPanel';
export { WalletPickerSheet } from './components/WalletPickerSheet';
export { WalletRow } from './components/WalletRow';
export { useCurrencyChangeWarning } from './hooks/useCurrencyChangeWarning';
export { useOpenTopUp } from './hooks/useOpenTopUp';
export { useRateAge } from './hooks/useRateAge';
export { useTotalBalance, useWallets } from './hooks/useWallets';
export { WalletsScreen } from './screens/WalletsScreen';
export {
  chooseForeignCurrency,
  findWallet,
  getBalanceColor,
  hasMoney,
  isOverdrawn,
  partitionWallets,
  sortByValue,
  sumBalancesAUD,
} from './walletSelectors';
export type { Wallet } from './walletSelectors';
