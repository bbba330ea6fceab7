import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateMeMutation} from '../../../api/generated';
import {ListCard} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {OptionField} from '../../../components/organisms/OptionField';
import {useLanguage} from '../../../hooks/useLanguage';
import {usePreferences} from '../../../hooks/usePreferences';
import type {Language} from '../../../i18n/resources';

export function DeviceSettings(): ReactElement {
  const {t} = useTranslation('profile');
  const {theme, setTheme, setLanguage} = usePreferences();
  const [updateMe] = useUpdateMeMutation();

  /** The server's copy only selects the language of emails, so the change does not wait for it. */
  function changeLanguage(language: Language): void {
    setLanguage(language);
    updateMe({profileUpdate: {language}});
  }

  return (
    <>
      <SectionHeader title={t('device')} />
      <ListCard>
        <OptionField
          icon="translate"
          label={t('language.label')}
          value={useLanguage()}
          onChange={changeLanguage}
          options={[
            {value: 'en', label: t('language.en')},
            {value: 'fil', label: t('language.fil')},
          ]}
        />
        <OptionField
          icon="theme-light-dark"
          label={t('theme.label')}
          value={theme}
          onChange={setTheme}
          options={[
            {value: 'system', label: t('followSystem'), icon: 'cellphone'},
            {
              value: 'light',
              label: t('theme.light'),
              icon: 'white-balance-sunny',
            },
            {value: 'dark', label: t('theme.dark'), icon: 'weather-night'},
          ]}
        />
      </ListCard>
    </>
  );
}
