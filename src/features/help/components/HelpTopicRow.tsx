import { CommonActions, useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  IconBadge,
  ListRow,
  TextButton,
  Touchable,
} from '../../../components';
import { useTheme } from '../../../theme';
import { HELP_TOPICS } from '../helpTopics';
import type { HelpTopicName } from '../helpTopics';

interface HelpTopicRowProps {
  topic: HelpTopicName;
}

/** A question that expands to its explanation and one action. */
export function HelpTopicRow({ topic }: HelpTopicRowProps) {
  const { t } = useTranslation('help');
  const { colors, tw } = useTheme();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const { color, icon, route } = HELP_TOPICS[topic];

  function handleActionPress(): void {
    navigation.dispatch(
      CommonActions.navigate(route.name, route.params, { pop: true })
    );
  }

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          title={t(`topics.${topic}.question`)}
          leading={<IconBadge icon={icon} color={color} />}
          trailing={<Chevron size={18} color={colors['text-muted']} />}
        />
      </Touchable>
      {isExpanded && (
        <View style={tw`items-start`}>
          <AppText variant="paragraph" color="text-muted">
            {t(`topics.${topic}.explanation`)}
          </AppText>
          <TextButton
            label={t(`topics.${topic}.action`)}
            onPress={handleActionPress}
          />
        </View>
      )}
    </>
  );
}
