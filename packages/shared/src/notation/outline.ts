import { LIMITS } from '../records';
import { splitClauses, type Clause, type Joint, type Line } from './clauses';
import { hasAmount, onlyDescribes, type StepDraft } from './draft';
import {
  addRelativeRest,
  addStep,
  isGroup,
  joinClosingPause,
  newGroup,
  takeHead,
  type Group,
} from './groups';
import { QUOTE, quoteAt, type ReadingContext } from './lexicon';
import { Unreadable, type Attempt } from './problems';
import { isRepeating, mergeHeads, readHead, type Head } from './read-head';
import { readSteps } from './read-step';
import { isRelativeRest } from './relative-rest';
import { spellOut } from './shorthand';
import { COOL_DOWN, WARM_UP } from './word-phrases';

const MAX_OPEN_GROUPS = 6;
/** Far more than 200 steps and 50 blocks can take. */
const MAX_CLAUSES = 1500;
const SECTION = new RegExp(
  `^(?:${WARM_UP}|${COOL_DOWN}|(?:main|pre|pull|kick|drill|sprint)[ -]?set|main|ms|strength|skill|metcon|wod|workout|conditioning|finisher|accessor(?:y|ies)|intervals|core|part [a-h\\d]|day \\d(?: - [a-z ]+$)?|(?:buy|cash)[ -]?(?:in|out))\\b`,
  'i',
);
/** `Min 1:` or `Odd:` in an EMOM. */
const MINUTE_LABEL =
  /^(?:min(?:ute)? ?\d+|\d(?=: )|\d(?:st|nd|rd|th)(?: min(?:ute)?)?|(?:odd|even)s?(?: min(?:ute)?s?)?)(?: ?[:.)-] ?| )/i;
/** `A1` and `A2` make a superset. */
const PAIR_LABEL = /^([a-h])([1-9])(?:[.):] ?| )/i;
const ONLY_QUOTE = new RegExp(`^${QUOTE}$`);

export const isSectionName = (text: string): boolean => text !== '' && SECTION.exec(text)?.[0] === text;

/** Gathers lines into named sections of groups and steps. */
export class Outline {
  readonly sections: Group[] = [];
  private open: Group[] = [];
  private lastOpen: Group[] = [];
  private clauseCount = 0;
  private line = 0;
  private indent = 0;
  private endsInComma = false;

  constructor(
    private readonly context: ReadingContext,
    private readonly attempt: Attempt,
  ) {}

  addLine(lineNumber: number, { indent, text: written, isNumbered }: Line): void {
    const { memory, sport } = this.context;
    const text = memory.recall('spelled', written, () => spellOut(written, sport));
    const runsOn = this.endsInComma;
    this.endsInComma = text.endsWith(',');
    this.line = lineNumber;
    this.indent = indent;
    if (!text) return this.closeFrom(this.open.findIndex((group) => group.hasSteps || group.head.isExact));
    // `Then` carries a workout on across a blank line.
    if (this.open.length === 0 && /^then\b/i.test(text)) this.open = this.lastOpen;
    this.closeFrom(this.open.findIndex((group) => indent < (group.childIndent ?? 0)));
    for (const group of this.nested)
      if (indent > group.indent && !group.hasSteps) group.childIndent ??= indent;

    if (indent > 0 && this.open.some(({ head }) => head.isExact)) return this.addSteps(text, 'start');

    const isOnTheMinute = this.open.some(({ head }) => head.everySec);
    const minute = isOnTheMinute ? MINUTE_LABEL.exec(text) : null;
    const pair = PAIR_LABEL.exec(text);
    if (pair) this.openPair(pair[1] ?? '', pair[2] === '1');
    else if (this.open.at(-1)?.pairLetter && !/\brest\b[^x]*$/i.test(text.slice(0, 12))) this.open.pop();
    const body = text.slice((minute ?? pair)?.[0].length ?? 0);
    const isTurn = minute !== null || (isOnTheMinute && isNumbered);
    this.addClauses(
      this.withColon(body),
      isTurn ? 'slash' : runsOn && !readHead(body, this.context) ? 'comma' : 'start',
    );
    if (this.open.length === 1) joinClosingPause(this.current, lineNumber);

    // A group with steps on its own line goes on only under lines that are indented further.
    for (const group of this.nested)
      if (group.line === lineNumber && group.hasSteps && !group.pairLetter) group.childIndent = indent + 1;
  }

  /** The open groups that a line began. Loose lines gather in a section with no name, which has no indentation. */
  private get nested(): Group[] {
    return this.open.filter((group, depth) => depth > 0 || group.name !== undefined);
  }

  private closeFrom(depth: number): void {
    if (depth < 0) return;
    this.lastOpen = this.open;
    this.open = this.open.slice(0, depth);
  }

  /** `Main set x3` and `Warm-up - 400 free` name a block as well as a colon does. */
  private withColon(text: string): string {
    const [name = ''] = SECTION.exec(text) ?? [];
    const rest = text.slice(name.length).trim();
    if (!name || rest.startsWith(':')) return text;
    const isSwimList =
      this.context.sport === 'swim' &&
      /^\d+[a-z ]*(?:\/ ?\d+[a-z ]*)+$/i.test(rest) &&
      !/\b(?:cd|down)\b/i.test(rest);
    const isSetApart =
      rest === '' || isSwimList || rest.startsWith('- ') || (/set$/i.test(name) && /^\d/.test(rest));
    if (isSetApart) return `${name}: ${rest.replace(/^- /, '')}`;
    return readHead(rest.replace(/[()]/g, ''), this.context)?.rest === '' ? `${text}:` : text;
  }

  private openSection(name?: string): Group {
    const section = newGroup({ counts: [] }, this.line, this.indent);
    if (name !== undefined) section.name = name;
    this.sections.push(section);
    this.open = [section];
    return section;
  }

  private get current(): Group {
    return this.open.at(-1) ?? this.openSection();
  }

  private openGroup(head: Head): Group {
    const parent = this.current;
    if (this.open.length >= MAX_OPEN_GROUPS)
      throw new Unreadable(
        'These repeats are nested too deeply.',
        'Use at most sets of repeats: 3x(4x(…), …).',
      );
    const group = newGroup(head, this.line, this.indent);
    parent.children.push(group);
    this.open.push(group);
    return group;
  }

  private openPair(letter: string, isFirst: boolean): void {
    if (!isFirst && this.open.at(-1)?.pairLetter === letter) return;
    if (this.open.at(-1)?.pairLetter) this.open.pop();
    this.openGroup({ counts: [], alternate: true }).pairLetter = letter;
  }

  private addClauses(text: string, firstJoint: Joint, isBracketed = false): void {
    this.context.memory
      .recall('clauses', text, () => splitClauses(text))
      .forEach((clause, index) =>
        this.attempt(this.line, () =>
          this.addClause(
            { ...clause, joint: index === 0 && clause.joint === 'start' ? firstJoint : clause.joint },
            isBracketed,
          ),
        ),
      );
  }

  private addClause(clause: Clause, isBracketed: boolean): void {
    const { text, joint, isLabel } = clause;
    if (++this.clauseCount > MAX_CLAUSES)
      throw new Unreadable(
        `A workout holds at most ${LIMITS.authoredSteps} steps.`,
        'Paste one workout at a time.',
      );
    if (isLabel && ONLY_QUOTE.test(text)) return void this.openSection(quoteAt(text, this.context));
    if (isRelativeRest(text)) return addRelativeRest(this.current, text, this.line);
    if (this.addBracketed(clause)) return;
    const found = readHead(text, this.context);
    if (found?.rest && joint === 'comma' && this.tryReading(found.rest)?.every(onlyDescribes)) {
      // The load of `30 cleans for time 135/95` belongs to the step.
      this.addSteps(found.rest, joint);
      this.addHead(found.head, { ...clause, text: '' }, isBracketed);
    } else if (found && !this.describesStep(found.head, found.rest, clause)) {
      this.addHead(found.head, { ...clause, text: found.rest }, isBracketed);
      const rest = isLabel && found.rest.replace(/^\((.*)\)$/, '$1');
      if (found.rest)
        this.addClause({ text: rest || found.rest, joint: 'colon', isLabel: false }, isBracketed);
    } else if (isLabel && !isBracketed && !this.readsAsStep(text)) this.addLabel(text);
    else this.addSteps(text, joint);
  }

  /** In `Swings 10x10, every 30s` the last clause belongs to the step. */
  private describesStep(head: Head, rest: string, { joint, isLabel }: Clause): boolean {
    const last = this.open.at(-1)?.children.at(-1);
    const isSendOff = head.everySec !== undefined && !head.totalSec && head.counts.length === 0;
    return isSendOff && !rest && !isLabel && joint === 'comma' && last !== undefined && !isGroup(last);
  }

  private readsAsStep(text: string): boolean {
    return this.tryReading(text)?.some((draft) => hasAmount(draft) || draft.flags.between) === true;
  }

  private tryReading(text: string): readonly StepDraft[] | undefined {
    try {
      return readSteps(text, this.context);
    } catch (error) {
      if (error instanceof Unreadable) return undefined;
      throw error;
    }
  }

  /** A name, perhaps with its repeats: `Main set x3`, `Fran (for time)`. */
  private addLabel(text: string): void {
    for (const { index } of text.matchAll(/ \(?/g)) {
      const found = readHead(text.slice(index).replace(/[()]/g, '').trim(), this.context);
      if (!found || found.rest) continue;
      this.addLabel(text.slice(0, index).replace(/ -$/, ''));
      return void this.openGroup(found.head);
    }
    const [subject] = this.tryReading(text) ?? [];
    const section = this.openSection(text);
    if (subject?.exercise ?? subject?.sportWord ?? subject?.implied.zone) section.subject = subject;
  }

  private addHead(head: Head, { text: rest, joint, isLabel }: Clause, isBracketed: boolean): void {
    const top = this.open.at(-1);
    if (top && top !== this.open[0] && top.children.length === 0 && !isBracketed) {
      top.head = mergeHeads(top.head, head);
      return;
    }
    const isAfterthought = !rest && !isLabel && (joint === 'comma' || (head.capSec && !head.score));
    const owner = isAfterthought ? (top ?? this.sections.at(-1)) : undefined;
    if (owner?.children.length) return takeHead(owner, head, owner === this.open[0] || !top);
    // A new head ends the group before it, unless it is inside that group or on its clock.
    while (!isBracketed && this.open.length > 1) {
      const group = this.current;
      const isOnItsClock = group.head.score === 'time' && !isRepeating(group.head) && !head.score;
      if (this.indent > group.indent || isOnItsClock) break;
      this.open.pop();
    }
    this.openGroup(head);
  }

  /** `6x(…)`, `(…) x 6` or `Main set 3 rounds (…)`. */
  private addBracketed({ text, joint, isLabel }: Clause): boolean {
    const [, before = '', inside, after = ''] = /^([^()]*)\((.*)\)([^()]*)$/.exec(text) ?? [];
    if (inside === undefined) return false;
    const wholeHead = (part: string): Head | undefined => {
      const found = readHead(part.trim(), this.context);
      return found?.rest ? undefined : found?.head;
    };
    const aside = wholeHead(inside.replace(',', ' '));
    if (aside && !after.trim()) {
      if (before.trim())
        this.addClause({ text: before.trim(), joint, isLabel: isSectionName(before.trim()) }, false);
      this.addHead(aside, { text: '', joint: 'comma', isLabel: false }, false);
      return true;
    }
    const [, label = '', times = ''] = /^(.*?) ?((?:\d+ ?x ?)+)$/i.exec(before) ?? [];
    const leading = wholeHead(before) ?? (label ? wholeHead(times) : undefined);
    const trailing = wholeHead(after.replace(/^ ?(\d+) ?x ?$/i, 'x$1'));
    if (!leading && before.trim()) return false;
    if (leading && label && !wholeHead(before)) this.addLabel(label);

    const head = mergeHeads(leading ?? { counts: [] }, trailing ?? { counts: [] });
    const outside = [...(this.open.length > 0 ? this.open : [this.current])];
    try {
      this.openGroup(head);
      this.addClauses(inside, 'start', true);
    } finally {
      if (!isLabel) this.open = outside;
    }
    if (!trailing && after.trim()) this.addSteps(after.trim(), 'with');
    return true;
  }

  private addSteps(text: string, joint: Joint): void {
    readSteps(text, this.context).forEach((draft, index) => {
      const reopened = this.open.length === 0 && draft.flags.between ? this.sections.at(-1) : undefined;
      const group = reopened ?? this.current;
      const isExact = this.open.some(({ head }) => head.isExact);
      addStep(
        group,
        { line: this.line, draft, joint: index > 0 ? 'with' : joint, runsOn: index > 0 },
        { isExact, context: this.context },
      );
      if (group.children.length > 0) for (const each of this.open) each.hasSteps = true;
    });
  }
}
