import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  departmentApi,
  pathToTop,
  type Department,
} from '../../../contract/departments.ts';
import {List} from '../../components/list';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {DepartmentDialog} from '../../components/workplace/department-dialog';
import {useDepartmentOptions} from '../../components/workplace/workplace-options';
import {useRead} from '../../store/api';
import {useDepartments, useDirectory} from '../../store/session';
import {space} from '../../styles';

/** The active people in each department, with those in the departments below it. */
function useHeadcounts(): Map<string, number> {
  const departments = useDepartments();
  const {colleagues} = useDirectory();
  return useMemo(() => {
    const counts = new Map<string, number>();
    for (const person of colleagues) {
      for (const {id} of pathToTop(departments, person.department_id)) {
        counts.set(id, (counts.get(id) ?? 0) + 1);
      }
    }
    return counts;
  }, [departments, colleagues]);
}

export default function Departments(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(departmentApi.list, {});
  const departments = useDepartments();
  const tree = useDepartmentOptions();
  const headcounts = useHeadcounts();
  const {nameOf} = useDirectory();
  const [editing, setEditing] = useState<Partial<Department>>();
  const add = {label: t('departments.add'), onPress: () => setEditing({})};
  return (
    <Screen scroll={false} fab={tree.length > 0 && {icon: 'plus', ...add}}>
      <List
        rows
        read={read}
        items={tree}
        keyOf={({value}) => value}
        empty={{
          icon: 'file-tree-outline',
          title: t('departments.empty'),
          hint: t('departments.emptyHint'),
          action: add,
        }}
        renderItem={({value, label, depth}) => {
          const head = nameOf(departments.get(value)?.head_id);
          return (
            <View style={{paddingLeft: Math.min(depth, 5) * space.xl}}>
              <Row
                icon={depth > 0 ? 'subdirectory-arrow-right' : 'domain'}
                title={label}
                description={[
                  t('departments.people', {count: headcounts.get(value) ?? 0}),
                  head
                    ? t('departments.headedBy', {name: head})
                    : t('departments.noHead'),
                ].join(' · ')}
                onPress={() => setEditing(departments.get(value))}
              />
            </View>
          );
        }}
      />
      {editing ? (
        <DepartmentDialog
          department={editing}
          onDismiss={() => setEditing(undefined)}
        />
      ) : null}
    </Screen>
  );
}
