import Big from 'big.js';
import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import type { StackRoute } from '../../navigation/routes';
import { HOME_CURRENCY } from '../../utils/currencies';
import { formatShortDate } from '../../utils/dates';
import { formatDollars, formatMoney } from '../../utils/money';
import { formatList } from '../../utils/text';

type Checklist = Schemas['TripChecklist'];

export interface ChecklistItem {
  name:
    | 'emergencyCode'
    | 'physicalCard'
    | 'phoneWallet'
    | 'localMoney'
    | 'autoTopUp';
  status: string;
  isDone: boolean;
  isWarning?: boolean;
  /** Shown while the item is not done. */
  actionLabel?: string;
  route: StackRoute;
}

const t = i18n.getFixedT(null, 'tripProgress', 'checklist');

const CARD_WARNINGS: Checklist['physicalCard']['readiness'][] = [
  'order_abroad',
  'too_late_to_order',
  'late',
  'overdue',
  'frozen',
];

function buildEmergencyCodeItem({
  hasEmergencyCode,
}: Checklist): ChecklistItem {
  return {
    name: 'emergencyCode',
    status: t(hasEmergencyCode ? 'emergencyCode.done' : 'emergencyCode.hint'),
    isDone: hasEmergencyCode,
    actionLabel: t('emergencyCode.action'),
    route: { name: 'EmergencyCode' },
  };
}

function getCardAction({
  cardId,
  readiness,
}: Checklist['physicalCard']): Pick<ChecklistItem, 'actionLabel' | 'route'> {
  if (cardId === null) {
    return {
      actionLabel: t('physicalCard.order'),
      route: { name: 'OrderCard' },
    };
  }
  if (readiness === 'delivered') {
    return {
      actionLabel: t('physicalCard.activate'),
      route: { name: 'ActivateCard', params: { cardId } },
    };
  }
  return {
    route: { name: 'Tabs', params: { screen: 'Card', params: { cardId } } },
  };
}

function buildPhysicalCardItem({ physicalCard }: Checklist): ChecklistItem {
  const { readiness, expectedOn } = physicalCard;
  return {
    name: 'physicalCard',
    status: t(`physicalCard.readiness.${readiness}`, {
      date: expectedOn ? formatShortDate(expectedOn) : '',
    }),
    isDone: readiness === 'active',
    isWarning: CARD_WARNINGS.includes(readiness),
    ...getCardAction(physicalCard),
  };
}

function buildPhoneWalletItem({ hasPhoneWallet }: Checklist): ChecklistItem {
  return {
    name: 'phoneWallet',
    status: t(hasPhoneWallet ? 'phoneWallet.done' : 'phoneWallet.hint'),
    isDone: hasPhoneWallet,
    actionLabel: t('phoneWallet.action'),
    route: { name: 'PhoneWallets' },
  };
}

function buildLocalMoneyItem({
  wallets,
  currenciesWithoutWallet,
}: Checklist): ChecklistItem {
  const amounts = wallets
    .filter(({ balance }) => Big(balance).gt(0))
    .map(({ balance, currency }) => formatMoney(balance, currency));
  const emptyCurrencies = wallets
    .filter(({ balance }) => Big(balance).lte(0))
    .map(({ currency }) => currency);
  const statusParts = [
    amounts.length > 0 &&
      t('localMoney.funded', { amounts: formatList(amounts) }),
    emptyCurrencies.length > 0 &&
      t('localMoney.empty', { currencies: formatList(emptyCurrencies) }),
    currenciesWithoutWallet.length > 0 &&
      t('localMoney.paidFromAUD', {
        currencies: formatList(currenciesWithoutWallet),
      }),
  ];
  const toCurrency = emptyCurrencies[0] ?? wallets[0]?.currency;
  const isLoad = toCurrency === HOME_CURRENCY;
  return {
    name: 'localMoney',
    status: statusParts.filter(Boolean).join('\n'),
    isDone: emptyCurrencies.length === 0,
    actionLabel: t(isLoad ? 'localMoney.load' : 'localMoney.swap'),
    route: isLoad
      ? { name: 'Load' }
      : { name: 'Swap', params: { fromCurrency: HOME_CURRENCY, toCurrency } },
  };
}

function buildAutoTopUpItem({ autoTopUp }: Checklist): ChecklistItem {
  const item = { name: 'autoTopUp', route: { name: 'AutoTopUp' } } as const;
  if (autoTopUp === null) {
    return {
      ...item,
      status: t('autoTopUp.hint'),
      isDone: false,
      actionLabel: t('autoTopUp.setUp'),
    };
  }
  if (autoTopUp.isPaused) {
    return {
      ...item,
      status: t('autoTopUp.paused'),
      isDone: false,
      isWarning: true,
      actionLabel: t('autoTopUp.resume'),
    };
  }
  const status = t('autoTopUp.done', {
    amount: formatDollars(autoTopUp.amount),
    threshold: formatDollars(autoTopUp.threshold),
  });
  return { ...item, status, isDone: true };
}

export function listChecklistItems(checklist: Checklist): ChecklistItem[] {
  return [
    buildEmergencyCodeItem(checklist),
    buildPhysicalCardItem(checklist),
    buildPhoneWalletItem(checklist),
    buildLocalMoneyItem(checklist),
    buildAutoTopUpItem(checklist),
  ];
}
