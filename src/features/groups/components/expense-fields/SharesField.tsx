import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Notice,
  OptionSheet,
  RowGroup,
  Section,
  Surface,
  useFieldError,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks';
import { useTheme } from '../../../../theme';
import { RemainderPill } from '../../../splits';
import {
  computeRemainder,
  convertShares,
  hasInvalidShare,
} from '../../expenseDraft';
import type { DraftShare, ExpenseDraft } from '../../expenseDraft';
import { useDraft } from '../../hooks/useExpenseForm';
import type { MemberDirectory, ShareMode } from '../../types';
import { ShareInputRow } from './ShareInputRow';
import { ShareToggle } from './ShareToggle';

const SHARE_MODES: ShareMode[] = ['equal', 'weights', 'amounts'];

interface SharesFieldProps {
  group: MemberDirectory;
}

export function SharesField({ group }: SharesFieldProps) {
  const { t } = useTranslation(['expenses', 'common']);
  const { tw } = useTheme();
  const { setValue } = useFormContext<ExpenseDraft>();
  const { field, fieldState } = useController<ExpenseDraft>({ name: 'shares' });
  const error = fieldState.error?.message;
  const fieldRef = useFieldError(error);
  const draft = useDraft();
  const modeSheet = useDisclosure();
  const { mode, shares } = draft;

  function handleModeSelect(newMode: ShareMode): void {
    if (newMode !== mode) {
      const newShares = convertShares(draft, newMode);
      setValue('mode', newMode);
      field.onChange(newShares);
    }
  }

  function handleChange(newShare: DraftShare): void {
    field.onChange(
      shares.map((share) =>
        share.memberId === newShare.memberId ? newShare : share
      )
    );
  }

  return (
    <View ref={fieldRef}>
      <Section
        title={t(`shares.titles.${mode}`)}
        action={{ label: t('common:actions.change'), onPress: modeSheet.open }}
      >
        {error !== undefined && <Notice color="danger" message={error} />}
        {mode === 'amounts' && (
          <RemainderPill
            remainder={computeRemainder(draft)}
            currency={draft.currency.code}
            decimalPlaces={draft.currency.decimalPlaces}
            hasInvalidShare={hasInvalidShare(draft)}
          />
        )}
        {mode === 'equal' ? (
          <Surface style={tw`flex-row flex-wrap gap-y-3 px-2`}>
            {shares.map((share) => (
              <ShareToggle
                key={share.memberId}
                group={group}
                share={share}
                onChange={handleChange}
              />
            ))}
          </Surface>
        ) : (
          <RowGroup>
            {shares.map((share) => (
              <ShareInputRow
                key={share.memberId}
                group={group}
                share={share}
                mode={mode}
                onChange={handleChange}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      <OptionSheet
        isVisible={modeSheet.isOpen}
        title={t('shares.modeTitle')}
        options={SHARE_MODES.map((value) => ({
          value,
          label: t(`shares.modes.${value}.label`),
          description: t(`shares.modes.${value}.description`),
        }))}
        selectedValue={mode}
        onSelect={handleModeSelect}
        onClose={modeSheet.close}
      />
    </View>
  );
}
