import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import BanknoteX from 'lucide-react-native/icons/banknote-x';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CircleX from 'lucide-react-native/icons/circle-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Truck from 'lucide-react-native/icons/truck';
import { i18n } from '../../i18n';
import type { help } from '../../i18n/en/help';
import type { StackRoute } from '../../navigation/routes';
import type { ColorName } from '../../theme';
import { normalizeSearchText } from '../../utils/text';

export type HelpTopicName = keyof typeof help.topics;

interface HelpTopic {
  icon: LucideIcon;
  color: ColorName;
  /** The screen that the topic's action opens. */
  route: StackRoute;
}

const CARD_TAB: StackRoute = { name: 'Tabs', params: { screen: 'Card' } };
const SECURE_CARD: StackRoute = { name: 'SecureCard' };
const TRANSACTIONS: StackRoute = { name: 'Transactions' };
const EMERGENCY_CODE: StackRoute = { name: 'EmergencyCode' };

export const HELP_TOPICS: Record<HelpTopicName, HelpTopic> = {
  lostCard: { icon: CreditCard, color: 'accent', route: SECURE_CARD },
  lostPhone: { icon: Smartphone, color: 'warning', route: EMERGENCY_CODE },
  fraud: { icon: ShieldAlert, color: 'danger', route: SECURE_CARD },
  cardAbroad: { icon: Truck, color: 'warning', route: CARD_TAB },
  atmKeptCard: { icon: Landmark, color: 'success', route: SECURE_CARD },
  atmNoCash: { icon: BanknoteX, color: 'success', route: TRANSACTIONS },
  atmUse: { icon: Banknote, color: 'success', route: { name: 'Pricing' } },
  pin: { icon: KeyRound, color: 'transport', route: CARD_TAB },
  holds: { icon: Hourglass, color: 'accommodation', route: TRANSACTIONS },
  holdRelease: { icon: BedDouble, color: 'accommodation', route: TRANSACTIONS },
  declines: { icon: CircleX, color: 'danger', route: TRANSACTIONS },
  wrongCharge: { icon: Flag, color: 'warning', route: TRANSACTIONS },
  dcc: { icon: ArrowLeftRight, color: 'transport', route: CARD_TAB },
};

const TOPIC_NAMES = Object.keys(HELP_TOPICS) as HelpTopicName[];
// The explanations share too many common words to distinguish the topics.
const SEARCHED_FIELDS = ['question', 'keywords'] as const;

function splitWords(text: string): string[] {
  return normalizeSearchText(text).replace(/['’]/g, '').match(/\w+/g) ?? [];
}

function countMatches(name: HelpTopicName, searchWords: string[]): number {
  const topicWords = SEARCHED_FIELDS.flatMap((field) =>
    splitWords(i18n.t(`help:topics.${name}.${field}`))
  );
  return searchWords.filter((searchWord) =>
    topicWords.some((word) => word.startsWith(searchWord))
  ).length;
}

/** Returns the topics that match the most words of `searchText`, so a whole sentence works. */
export function searchHelpTopics(searchText: string): HelpTopicName[] {
  if (searchText.trim() === '') {
    return TOPIC_NAMES;
  }
  const searchWords = splitWords(searchText);
  const matchCounts = TOPIC_NAMES.map((name) =>
    countMatches(name, searchWords)
  );
  const maxMatchCount = Math.max(1, ...matchCounts);
  return TOPIC_NAMES.filter((_, index) => matchCounts[index] === maxMatchCount);
}
