import { printable } from '../printable';
import { namesOf, RULES, type RuleName } from './rules';
import { shortened, type Traffic } from './traffic';

type Verdict = 'kept' | 'broken' | 'unchecked';

interface Finding {
  isKept: boolean;
  problems: Set<string>;
  /** What crossed the air when the first problem was seen. */
  evidence: Traffic[];
  /** Why some or all of the rule's cases were not tried. */
  gaps: Set<string>;
}

const SHOWN = { problems: 6, lines: 8 };

function trafficLines(traffic: Traffic[]): string[] {
  const lines = traffic.map((message) => {
    const text = shortened(printable(message.bytes.toString()), message);
    return `${message.direction.padEnd(8)} ${message.channel}: ${text || '(empty)'}`;
  });
  const leftOut = lines.length - SHOWN.lines;
  if (leftOut > 1) lines.splice(SHOWN.lines / 2, leftOut, `… ${leftOut} more`);
  return traffic.at(-1)?.direction === 'sent' ? [...lines, 'received nothing'] : lines;
}

/** What has been seen of each rule. A rule that is broken once stays broken. */
export class Findings {
  private readonly findings = new Map<RuleName, Finding>();

  /**
   * @param problem what is wrong, or nothing if the rule was kept
   * @returns whether it was kept
   */
  judge(rule: RuleName, problem: string | false | null | undefined, evidence?: { traffic(): Traffic[] }): boolean {
    const finding = this.of(rule);
    if (!problem) finding.isKept = true;
    else {
      if (finding.problems.size === 0) finding.evidence = evidence?.traffic() ?? [];
      finding.problems.add(problem);
    }
    return !problem;
  }

  /** Notes a case that could not be tried. It is shown even if the rule's other cases are kept. */
  skip(rule: RuleName, why: string): void {
    this.of(rule).gaps.add(why);
  }

  /** Gives a reason for each of these rules that has nothing to show yet. */
  skipUntouched(rules: RuleName[], why: string): void {
    rules.filter((rule) => !this.findings.has(rule)).forEach((rule) => this.skip(rule, why));
  }

  /** A rule whose cases were cut short has not been seen to hold. */
  abandon(rules: RuleName[]): void {
    for (const finding of rules.map((rule) => this.of(rule))) {
      if (finding.isKept) finding.gaps = new Set(['the check ended before its last case']);
      else if (finding.gaps.size === 0) finding.gaps.add('the check ended early');
      finding.isKept = false;
    }
  }

  verdictOn(rule: RuleName): Verdict {
    const finding = this.findings.get(rule);
    if (finding?.problems.size) return 'broken';
    return finding?.isKept ? 'kept' : 'unchecked';
  }

  named(verdict: Verdict): RuleName[] {
    return namesOf(RULES).filter((rule) => this.verdictOn(rule) === verdict);
  }

  broken(source: 'spec' | 'assumed'): RuleName[] {
    return this.named('broken').filter((rule) => RULES[rule].source === source);
  }

  report(): string {
    const list = (rules: RuleName[]) => rules.join(', ') || 'none';
    return [
      ...namesOf(RULES).flatMap((rule) => this.linesFor(rule)),
      '',
      `${this.named('kept').length} rules kept, ${this.named('broken').length} broken, ${this.named('unchecked').length} not checked.`,
      `Breaks the spec: ${list(this.broken('spec'))}.`,
      `Differs only from an assumption of ours: ${list(this.broken('assumed'))}.`,
    ].join('\n');
  }

  private of(rule: RuleName): Finding {
    const finding = this.findings.get(rule) ?? { isKept: false, problems: new Set(), evidence: [], gaps: new Set() };
    this.findings.set(rule, finding);
    return finding;
  }

  private linesFor(rule: RuleName): string[] {
    const { source, says, appCopes } = RULES[rule];
    const { isKept, problems, evidence, gaps } = this.of(rule);
    const lines = (mark: string, text: string, details: string[] = []) => [
      `${mark.padEnd(8)}${source.padEnd(9)}${rule.padEnd(26)}${text}`,
      ...details.map((detail) => `          ${detail}`),
    ];
    const notChecked = `Not checked: ${printable([...gaps].join('; '))}`;
    if (problems.size === 0) {
      return isKept ? lines('ok', says, gaps.size ? [notChecked] : []) : lines('skipped', notChecked);
    }

    const [first = '', ...others] = [...problems].slice(0, SHOWN.problems).map(printable);
    return lines(source === 'spec' ? 'FAIL' : 'DIFFERS', says, [
      first,
      ...trafficLines(evidence),
      ...others.map((other) => `Also: ${other}`),
      ...(appCopes ? [`The app ${appCopes}.`] : []),
    ]);
  }
}
