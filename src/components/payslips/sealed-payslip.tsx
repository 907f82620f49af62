import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../styles';
import {Card} from '../card';
import {Muted, SectionTitle, Text} from '../text';

const steps = ['password', 'show', 'enter'] as const;

export function SealedPayslip({code}: {code: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle title={t('payslips.sealed.title')} />
      <Text>{t('payslips.sealed.why')}</Text>
      <Card>
        <Muted variant="bodyMedium" style={layout.centredText}>
          {t('payslips.sealed.code')}
        </Muted>
        <Text variant="headlineMedium" style={styles.code}>
          {`${code.slice(0, 3)} ${code.slice(3)}`}
        </Text>
      </Card>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text style={styles.number}>{`${index + 1}.`}</Text>
          <Text style={layout.fill}>{t(`payslips.sealed.steps.${step}`)}</Text>
        </View>
      ))}
      <Muted variant="bodyMedium">{t('payslips.sealed.otherwise')}</Muted>
    </>
  );
}

const styles = StyleSheet.create({
  code: {textAlign: 'center', fontWeight: '700', letterSpacing: 2},
  step: {flexDirection: 'row', gap: space.sm},
  number: {fontWeight: '700'},
});
