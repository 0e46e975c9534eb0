import { AxeBuilder } from "@axe-core/playwright";

const SERIOUS_IMPACTS = ["serious", "critical"];

/** Runs axe on `page` and returns one line for each element with a serious or critical violation. */
export async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
      ),
    );
}
