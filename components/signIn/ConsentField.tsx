import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Checkbox,
  Divider,
  FieldGroup,
  SurfaceCard,
  TextButton,
  useBoundField,
} from '@/components/shared';

export const REQUIRED_CONSENTS = ['age', 'terms', 'privacy'] as const;
export type Consent = (typeof REQUIRED_CONSENTS)[number];

/** The form field whose value lists the consents given so far. */
export default function ConsentField() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value, error, onChange } = useBoundField<Consent[]>();

  return (
    <FieldGroup error={error}>
      <SurfaceCard isPadded={false} className="gap-1 px-4 py-2">
        <Checkbox
          isBold
          label={t('account.signUp.consent.all')}
          isChecked={value.length === REQUIRED_CONSENTS.length}
          onChange={(isChecked) => onChange(isChecked ? [...REQUIRED_CONSENTS] : [])}
        />
        <Divider />
        {REQUIRED_CONSENTS.map((consent) => (
          <View key={consent} className="flex-row items-center gap-3">
            <Checkbox
              className="flex-1"
              label={t(`account.signUp.consent.${consent}`)}
              isChecked={value.includes(consent)}
              onChange={(isChecked) =>
                onChange(isChecked ? [...value, consent] : value.filter((item) => item !== consent))
              }
            />
            {consent !== 'age' && (
              <TextButton
                label={t('account.signUp.view')}
                accessibilityLabel={t('account.signUp.viewDocument', {
                  title: t(`legal.${consent}.title`),
                })}
                color="textMuted"
                onPress={() => navigation.navigate('LegalDocument', { document: consent })}
              />
            )}
          </View>
        ))}
      </SurfaceCard>
    </FieldGroup>
  );
}
