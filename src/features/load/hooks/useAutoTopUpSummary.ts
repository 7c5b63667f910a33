import { useTranslation } from 'react-i18next';
import { formatDollars } from '../../../utils/money';
import { useLowBalanceRule } from './useLowBalanceRule';

interface AutoTopUpSummary {
  state: 'off' | 'on' | 'paused';
  text: string;
}

/** One line about the user's auto top-up, or undefined until the rule has loaded. */
export function useAutoTopUpSummary(): AutoTopUpSummary | undefined {
  const { t } = useTranslation('autoTopUp', { keyPrefix: 'summary' });
  const rule = useLowBalanceRule().data;
  if (rule === undefined) {
    return undefined;
  }
  if (rule.threshold === null) {
    return { state: 'off', text: t('off') };
  }
  const threshold = formatDollars(rule.threshold);
  if (rule.topUp === null) {
    return { state: 'off', text: t('alertOnly', { threshold }) };
  }
  const amount = formatDollars(rule.topUp.amount);
  return rule.topUp.pauseMessage === null
    ? { state: 'on', text: t('on', { amount, threshold }) }
    : { state: 'paused', text: t('paused') };
}
