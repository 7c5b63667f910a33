export { cards } from './cards';
export { common } from './common';
export { currencies } from './currencies';
export { home } from './home';
export { moneyActions } from './moneyActions';
export { stepUp } from './stepUp';
export { swap } from './swap';
export { wallets } from './wallets';
