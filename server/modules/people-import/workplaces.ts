import {
  nameKey,
  pathToTop,
  type Department,
} from '../../../contract/departments.ts';
import type {Phrase} from '../../../contract/language.ts';
import {newId} from '../../platform/db/ids.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {Departments} from '../departments/departments.queries.ts';

const separator = /\s*[›>»\\]\s*/;

const longestName = 120;

/**
 * Gives a department's name with those above it: "Üretim › Kaynak". One at the
 * top that shares its name with another is "› Kalite".
 */
export function departmentWriter(
  departments: Departments,
): (id: string | null) => string | null {
  const byName = indexBy(departments.values(), ({name}) => nameKey(name));
  return id => {
    const path = pathToTop(departments, id).map(({name}) => name);
    const isShared = (byName.get(nameKey(path[0] ?? ''))?.length ?? 0) > 1;
    return path.length === 1 && isShared
      ? `› ${path[0]}`
      : path.reverse().join(' › ') || null;
  };
}

/** Finds the departments that cells name, and adds the missing ones to `all`. */
export class DepartmentFinder {
  readonly all: Departments;
  readonly added: Department[] = [];
  private readonly byName: Map<string, Department[]>;

  constructor(saved: Departments) {
    this.all = new Map(saved);
    this.byName = indexBy(saved.values(), ({name}) => nameKey(name));
  }

  /** Whether the cell gives a department's place as well as its name. */
  static isPath(written: string): boolean {
    return separator.test(written);
  }

  private named(name: string): Department[] {
    return this.byName.get(nameKey(name)) ?? [];
  }

  private under(parent_id: string | null, name: string): Department {
    const namesakes = this.named(name);
    const known = namesakes.find(each => each.parent_id === parent_id);
    if (known) {
      return known;
    }
    const department = {id: newId(), name, parent_id, head_id: null};
    this.all.set(department.id, department);
    this.added.push(department);
    this.byName.set(nameKey(name), [...namesakes, department]);
    return department;
  }

  /** `currentId` is the person's present department, which settles a shared name. */
  find(written: string, currentId: string | null): Department | Phrase {
    const names =
      this.named(written).length > 0 ? [written] : written.split(separator);
    if (names.some(name => name.length > longestName) || !names.at(-1)) {
      return {
        en: `Write the department’s name, in ${longestName} characters at most.`,
        tr: `Departmanın adını en fazla ${longestName} karakterle yazın.`,
      };
    }
    const [first = '', ...below] = names;
    const candidates = first ? this.named(first) : [];
    const start =
      candidates.length === 1
        ? candidates[0]
        : candidates.find(({id, parent_id}) =>
            below.length > 0 ? parent_id === null : id === currentId,
          );
    if (!start && candidates.length > 1) {
      const choices = candidates
        .slice(0, 5)
        .map(({id}) => `“${departmentWriter(this.all)(id)}”`)
        .join(', ');
      return {
        en: `Several departments are called ${first}. Write one of: ${choices}.`,
        tr: `${first} adında birden fazla departman var. Şunlardan birini yazın: ${choices}.`,
      };
    }
    const [top = '', ...rest] = names.filter(Boolean);
    return rest.reduce(
      (parent, name) => this.under(parent.id, name),
      start ?? this.under(null, top),
    );
  }
}

/** Gives one spelling for all the spellings of a site: the saved one, or else the first met. */
export function siteSpeller(
  saved: (string | null)[],
): (site: string) => string {
  const spellings = new Map(
    saved.flatMap(site => (site ? [[nameKey(site), site] as const] : [])),
  );
  return site => {
    const spelling = spellings.get(nameKey(site)) ?? site;
    spellings.set(nameKey(site), spelling);
    return spelling;
  };
}
