import { LANGUAGE_TAGS } from '@frimas/domain/locale';
import { useContext, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useLocale } from '../i18n/useLocale';
import type { DatePickerProps } from '../services/DeviceServices';
import { ModalHostContext } from './ScreenModal';

type DatePickerModalProps = Omit<
  DatePickerProps,
  'languageTag' | 'confirmLabel' | 'cancelLabel'
>;

/** The device's date or time picker, in the current language. */
export function DatePickerModal(props: DatePickerModalProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { DatePicker } = useServices();
  const modalHost = useContext(ModalHostContext);

  useEffect(() => {
    modalHost?.setIsPickerOpen(true);
    return () => modalHost?.setIsPickerOpen(false);
  }, [modalHost]);

  return (
    <DatePicker
      languageTag={LANGUAGE_TAGS[locale]}
      confirmLabel={t('common.confirm')}
      cancelLabel={t('common.cancel')}
      {...props}
    />
  );
}
