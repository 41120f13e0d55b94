import { formatDate } from '@frimas/domain/format/dateTime';
import { joinLabels } from '@frimas/domain/format/joinLabels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { RowLabels } from '../../components/RowLabels';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n/useLocale';
import { listRow } from '../../theme/layout';
import type { IngredientInput } from './IngredientFields';

interface IngredientRowProps {
  ingredient: IngredientInput;
  onPress: () => void;
}

export function IngredientRow({
  ingredient: { name, supplier, lotOrOrigin, receivedOn },
  onPress,
}: IngredientRowProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const detail = joinLabels(
    lotOrOrigin || t('menu.ingredient.noLot'),
    supplier,
    receivedOn && formatDate(receivedOn, locale).replace(/ /g, '\u00a0'),
  );

  return (
    <Touchable
      aria-label={t('menu.ingredient.edit', { name })}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={listRow}
    >
      <RowLabels title={name} detail={detail} />
      <Icon name="create-outline" size={20} color="controlOutline" />
    </Touchable>
  );
}
