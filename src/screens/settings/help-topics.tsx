import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {compareNames, fold, searchMatcher} from '../../../contract/text.ts';
import {Card} from '../../components/card';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import {SearchBox} from '../../components/search-box';
import {Text} from '../../components/text';
import {useScreenText} from '../../context/language';
import {routes} from '../../navigation/routes';
import {useOpenRoutes} from '../../navigation/use-open-routes';

export default function HelpTopics(): ReactNode {
  const {t} = useTranslation();
  const textOf = useScreenText();
  const [query, setQuery] = useState('');
  const matches = searchMatcher(query);
  const topics = useOpenRoutes(routes)
    .map(({name}) => ({name, ...textOf(name)}))
    .filter(({title, help}) => matches(fold(`${title} ${help}`)))
    .sort((a, b) => compareNames(a.title, b.title));
  return (
    <Screen
      scroll={false}
      top={<SearchBox value={query} onChange={setQuery} />}>
      <List
        items={topics}
        keyOf={topic => topic.name}
        renderItem={({title, help}) => (
          <Card title={title}>
            {help.split('\n\n').map(paragraph => (
              <Text key={paragraph} variant="bodyMedium">
                {paragraph}
              </Text>
            ))}
          </Card>
        )}
        empty={{icon: 'magnify', title: t('common.noMatches')}}
      />
    </Screen>
  );
}
