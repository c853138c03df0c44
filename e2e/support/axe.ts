import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

type Scheme = 'dark' | 'light';
type Results = Awaited<ReturnType<AxeBuilder['analyze']>>;

/** The only rules whose verdict can change with the theme. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];
const OPTIONS = { resultTypes: ['violations' as const], preload: false };

const graveFindings = ({ violations }: Results): string[] =>
  violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`,
      ),
    );

/** Runs axe on whatever the page shows, in both themes. */
export class Auditor {
  private scheme: Scheme = 'dark';

  constructor(private readonly page: Page) {}

  /** A finding fails the test at its end, so that one run lists them all. */
  async check(view: string, selector = 'html'): Promise<void> {
    await this.scan(view, (axe) => axe.include(selector));
    await this.switchTheme();
    await this.scan(view, (axe) => axe.include(selector).withRules(COLOUR_RULES));
  }

  private async switchTheme(): Promise<void> {
    const canvas = (): Promise<string> => this.page.evaluate('document.body.style.backgroundColor');
    const before = await canvas();
    this.scheme = this.scheme === 'dark' ? 'light' : 'dark';
    await this.page.emulateMedia({ colorScheme: this.scheme });
    await expect.poll(canvas, { intervals: [20] }).not.toBe(before);
  }

  private async scan(view: string, narrow: (axe: AxeBuilder) => AxeBuilder): Promise<void> {
    // Sending axe to the page anew would take longer than the scan.
    const axeSource = (await this.page.evaluate('"axe" in window')) ? ';' : undefined;
    const axe = new AxeBuilder({ page: this.page, axeSource }).setLegacyMode().options({ ...OPTIONS });
    expect.soft(graveFindings(await narrow(axe).analyze()), `${view}, ${this.scheme}`).toEqual([]);
  }
}
