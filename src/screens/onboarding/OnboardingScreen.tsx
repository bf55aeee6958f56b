import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoggingPanel, ValuePanel } from '../../components/onboarding/ExamplePanels';
import { StartPanel } from '../../components/onboarding/StartPanel';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { Column, Row, SpreadRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useUpdateSettings } from '../../hooks/settings/useSettings';
import { useBackHandler } from '../../hooks/shared/useBackHandler';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';

const PANELS = ['value', 'logging', 'start'] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const [panelIndex, setPanelIndex] = useState(0);
  const panel = PANELS[panelIndex] ?? 'start';
  const isLastPanel = panel === 'start';
  const showPreviousPanel = () => setPanelIndex(panelIndex - 1);
  useBackHandler(panelIndex > 0, showPreviousPanel);

  const finishOnboarding = useSingleFlight(async (nextRoute?: 'ItemForm' | 'Import') => {
    if ((await updateSettings({ onboardingDone: true })) && nextRoute) {
      navigation.navigate(nextRoute);
    }
  });
  const skipButton = (
    <Button variant="link" label={t('onboarding.skip')} onPress={finishOnboarding} />
  );

  const header = (
    <>
      <SpreadRow>
        <Column>
          <Badge
            label={t('onboarding.step', { stepNumber: panelIndex + 1, stepCount: PANELS.length })}
          />
        </Column>
        <Row gap="xs">
          {panelIndex > 0 && (
            <Button variant="link" label={t('common.back')} onPress={showPreviousPanel} />
          )}
          {!isLastPanel && skipButton}
        </Row>
      </SpreadRow>
      <Row gap="xs">
        {PANELS.map((name, index) => (
          <Column key={name} isFlexible>
            <ProgressBar fraction={index <= panelIndex ? 1 : 0} />
          </Column>
        ))}
      </Row>
    </>
  );
  const footer = isLastPanel ? (
    <>
      <Button label={t('onboarding.addFirstItem')} onPress={() => finishOnboarding('ItemForm')} />
      {skipButton}
    </>
  ) : (
    <Button label={t('onboarding.next')} onPress={() => setPanelIndex(panelIndex + 1)} />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScroll key={panel}>
        <Text role="heading" variant="title">
          {t(`onboarding.panels.${panel}.title`)}
        </Text>
        <Text color="mutedText">{t(`onboarding.panels.${panel}.body`)}</Text>
        {panel === 'value' && <ValuePanel />}
        {panel === 'logging' && <LoggingPanel />}
        {panel === 'start' && <StartPanel onImport={() => finishOnboarding('Import')} />}
      </ScreenScroll>
    </Screen>
  );
}
