import type { DishResult } from '@frimas/domain/traceability/searchRecall';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { HideDishesSheet } from './HideDishesSheet';

export function HideDishesButton({
  results,
}: {
  results: DishResult[];
}): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Button
        icon="eye-off-outline"
        label={t('recall.hide.open')}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <HideDishesSheet
          results={results}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
