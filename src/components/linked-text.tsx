import {type ReactNode, useMemo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {linkedParts} from '../../contract/links.ts';
import {organisationApi} from '../../contract/organisations.ts';
import {useOpenLink} from '../hooks/use-open-link';
import {skip, useRead} from '../store/api';
import {useAppTheme} from '../themes';
import {singleTap} from './single-tap';

/** Goes inside a `Text`, and lets the phone numbers and addresses in what someone wrote be tapped. */
export function Linked({text}: {text: string}): ReactNode {
  const {colors} = useAppTheme();
  const open = useOpenLink();
  const {data} = useRead(organisationApi.get, /\d\d/.test(text) ? {} : skip);
  const country = data?.country;
  const parts = useMemo(() => linkedParts(text, country), [text, country]);
  return parts.map(({text: shown, url}, place) =>
    url ? (
      <Text
        key={place}
        role="link"
        style={[styles.link, {color: colors.primary}]}
        onPress={singleTap(() => open(url))}>
        {shown}
      </Text>
    ) : (
      shown
    ),
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
