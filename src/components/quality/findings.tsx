import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  maxFindings,
  severities,
  type Finding,
} from '../../../contract/quality.ts';
import type {Tone} from '../../themes';
import {Card} from '../card';
import {choice, paragraph} from '../resources/field-kinds';
import {RepeatedFields} from '../resources/repeated-fields';
import type {FieldKind, InputProps} from '../resources/view';
import {StatusChip} from '../status-chip';
import {Linked} from '../linked-text';
import {Text} from '../text';

const blank: Finding = {text: '', severity: 'minor'};

const tones: Record<Finding['severity'], Tone> = {
  observation: 'info',
  minor: 'warning',
  major: 'danger',
};

const severity = choice(severities, value => `quality.severities.${value}`);

function FindingsInput(props: InputProps): ReactNode {
  const {t} = useTranslation();
  return (
    <RepeatedFields
      {...props}
      blank={blank}
      most={maxFindings}
      addLabel={t('quality.addFinding')}
      titleOf={position => t('quality.findingNumber', {position})}>
      {path => (
        <>
          <paragraph.Input
            {...props}
            name={`${path}.text`}
            label={t('quality.finding')}
          />
          <severity.Input
            {...props}
            name={`${path}.severity`}
            label={t('quality.severity')}
          />
        </>
      )}
    </RepeatedFields>
  );
}

function FindingCard({finding}: {finding: Finding}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card>
      <StatusChip
        tone={tones[finding.severity]}
        label={t(`quality.severities.${finding.severity}`)}
      />
      <Text selectable variant="bodyMedium">
        <Linked text={finding.text} />
      </Text>
    </Card>
  );
}

export const findings: FieldKind<Finding[]> = {
  Input: FindingsInput,
  section: all =>
    all.length > 0 &&
    all.map((finding, index) => <FindingCard key={index} finding={finding} />),
};
