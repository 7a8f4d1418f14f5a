import { printable } from '../printable';
import { namesOf, RULES, type RuleName } from './rules';
import type { Traffic } from './traffic';

export type Verdict =
  { kind: 'kept' } | { kind: 'broken'; why: string; traffic: Traffic[] } | { kind: 'unchecked'; why: string };

const WEIGHT = { unchecked: 0, kept: 1, broken: 2 };
const SHOWN = { lines: 8, characters: 600 };

function trafficLines(traffic: Traffic[]): string[] {
  const lines = traffic.map(({ direction, channel, bytes }) => {
    const text = printable(bytes.toString());
    const shown = text.length > SHOWN.characters ? `${text.slice(0, SHOWN.characters)}… (${bytes.length} bytes)` : text;
    return `${direction.padEnd(8)} ${channel}: ${shown || '(empty)'}`;
  });
  const leftOut = lines.length - SHOWN.lines;
  if (leftOut > 1) lines.splice(SHOWN.lines / 2, leftOut, `… ${leftOut} more`);
  return traffic.at(-1)?.direction === 'sent' ? [...lines, 'received nothing'] : lines;
}

/** The verdict on each rule. A rule that is broken once stays broken, with its first evidence. */
export class Findings {
  private readonly verdicts = new Map<RuleName, Verdict>();

  /** @param problem what is wrong, or nothing if the rule was kept */
  judge(rule: RuleName, problem: string | false | null | undefined, traffic: Traffic[] = []): void {
    this.record(rule, problem ? { kind: 'broken', why: problem, traffic } : { kind: 'kept' });
  }

  skip(rules: RuleName[], why: string): void {
    rules.forEach((rule) => this.record(rule, { kind: 'unchecked', why }));
  }

  isKept(rule: RuleName): boolean {
    return this.verdicts.get(rule)?.kind === 'kept';
  }

  named(kind: Verdict['kind']): RuleName[] {
    return namesOf(RULES).filter((rule) => this.verdicts.get(rule)?.kind === kind);
  }

  broken(source: 'spec' | 'assumed'): RuleName[] {
    return this.named('broken').filter((rule) => RULES[rule].source === source);
  }

  report(): string {
    const list = (rules: RuleName[]) => rules.join(', ') || 'none';
    return [
      ...namesOf(RULES).flatMap((rule) => this.linesFor(rule)),
      '',
      `${this.named('kept').length} kept, ${this.named('unchecked').length} not checked.`,
      `Breaks the spec: ${list(this.broken('spec'))}.`,
      `Differs only from an assumption of ours: ${list(this.broken('assumed'))}.`,
    ].join('\n');
  }

  private record(rule: RuleName, verdict: Verdict): void {
    const earlier = this.verdicts.get(rule);
    if (!earlier || WEIGHT[verdict.kind] > WEIGHT[earlier.kind]) this.verdicts.set(rule, verdict);
  }

  private linesFor(rule: RuleName): string[] {
    const { source, says, appCopes } = RULES[rule];
    const verdict = this.verdicts.get(rule);
    const line = (mark: string, text: string) => `${mark.padEnd(8)}${source.padEnd(9)}${rule.padEnd(26)}${text}`;
    if (!verdict) return [];
    if (verdict.kind === 'kept') return [line('ok', says)];
    if (verdict.kind === 'unchecked') return [line('skipped', `Not checked: ${printable(verdict.why)}`)];
    const details = [
      printable(verdict.why),
      ...trafficLines(verdict.traffic),
      ...(appCopes ? [`The app ${appCopes}.`] : []),
    ];
    return [line(source === 'spec' ? 'FAIL' : 'DIFFERS', says), ...details.map((detail) => `          ${detail}`)];
  }
}
