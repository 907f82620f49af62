import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  fileAccess,
  type Entry,
  type Status,
} from '../../../contract/resources.ts';
import {useConfirm} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';
import {layout} from '../../styles';
import {useAppTheme} from '../../themes';
import type {Action} from '../action-menu';
import {Divider} from '../divider';
import {AttachmentList} from '../files/attachment-list';
import {Chips} from '../form';
import {Loaded} from '../loaded';
import {Fact} from '../rows';
import {Screen} from '../screen';
import {StatusChip} from '../status-chip';
import {Muted, SectionTitle, Text} from '../text';
import {useAction} from '../../hooks/use-action';
import {fieldsOf} from './field-list';
import {captionOf} from './resource-list';
import {statusMark} from './status';
import {useRecordEdit} from './use-record-edit';
import {useWords, type Summary, type ResourceView} from './view';

interface Shown {
  view: ResourceView;
  item: Entry;
}

function Heading({summary}: {summary: Summary}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <>
      <Text
        selectable
        role="heading"
        aria-level={2}
        variant="titleLarge"
        style={{color: colors.primary}}>
        {summary.title}
      </Text>
      <View style={layout.wrap}>
        {summary.mark ? <StatusChip {...summary.mark} /> : null}
        <Muted variant="bodyMedium" style={layout.shrink}>
          {captionOf(summary)}
        </Muted>
      </View>
      <Divider />
    </>
  );
}

function StatusChooser({view, item}: Shown): ReactNode {
  const {statuses} = view;
  const words = useWords();
  const update = useRecordEdit(view);
  const [move, busy] = useAction((status: Status | null) =>
    update({status, id: item.id}, item),
  );
  if (!statuses || !item.may_edit.includes('status')) {
    return null;
  }
  return (
    <Chips
      label={words.t('resources.status')}
      options={statuses.map(value => ({value, ...statusMark(value, words)}))}
      value={statuses.find(status => status === Reflect.get(item, 'status'))}
      disabled={busy}
      onChange={move}
    />
  );
}

function Files({view, item}: Shown): ReactNode {
  const {t} = useTranslation();
  const {files} = view.api;
  if (!files) {
    return null;
  }
  const owner = {owner_type: files.owner_type, owner_id: item.id};
  const access = fileAccess(files, item);
  return access === 'read' ? (
    <AttachmentList strip owner={owner} />
  ) : (
    <>
      <SectionTitle title={t('resources.files')} />
      <AttachmentList owner={owner} access={access} />
    </>
  );
}

function Page({view, item}: Shown): ReactNode {
  const words = useWords();
  const fields = fieldsOf(view, words);
  return (
    <>
      <Heading summary={view.summary(item, words)} />
      {fields.map(({name, label, fact}) => (
        <Fact key={name} label={label}>
          {fact?.(Reflect.get(item, name), words)}
        </Fact>
      ))}
      {fields.map(({name, label, section}) => {
        const content = section?.(Reflect.get(item, name));
        return content ? (
          <Fragment key={name}>
            <SectionTitle title={label} />
            {content}
          </Fragment>
        ) : null;
      })}
      <StatusChooser view={view} item={item} />
      {view.Extra ? <view.Extra item={item} /> : null}
      <Files view={view} item={item} />
    </>
  );
}

function useDelete({api}: ResourceView, id: string): Action {
  const {t} = useTranslation();
  const go = useGo();
  const confirm = useConfirm();
  const [remove] = useWrite(api.remove);
  const label = t('common.delete');
  const [onPress] = useAction(async () => {
    const agreed = await confirm({
      title: t('resources.deleteTitle'),
      message: t('resources.deleteMessage'),
      confirmLabel: label,
      danger: true,
    });
    if (agreed) {
      await remove({id});
      go.back();
    }
  });
  return {icon: 'delete-outline', label, danger: true, onPress};
}

interface Props {
  view: ResourceView;
  id: string;
  onEdit: () => void;
}

export function ResourceDetail({view, id, onEdit}: Props): ReactNode {
  const {t} = useTranslation();
  const read = useRead(view.api.get, {id});
  const remove = useDelete(view, id);
  const edit = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: onEdit,
  };
  return (
    <Screen
      read={read}
      title={t(`${view.texts}.singular`)}
      actions={[read.data?.may_edit.some(name => name in view.fields) && edit]}
      menu={[read.data?.may_remove && remove]}>
      <Loaded read={read}>{item => <Page view={view} item={item} />}</Loaded>
    </Screen>
  );
}
