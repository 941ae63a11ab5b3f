import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { SectionHeading } from '../../../shared/components/SectionHeading';

const TOPICS = ['stayConnected', 'otherApps', 'output'] as const;

export function ConnectionHelp() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('receiver.help.heading')} />
      <Card>
        {TOPICS.map(topic => (
          <View key={topic}>
            <AppText weight="heavy">
              {t(`receiver.help.${topic}.title`)}
            </AppText>
            <AppText variant="caption" tone="textSecondary">
              {t(`receiver.help.${topic}.text`)}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}
