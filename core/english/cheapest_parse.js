import { createParse } from './parse';
import { readSpacing, spacingsOf } from './spacing';
import { xSpacingsOf } from './x_spacing';

// A spacing that trails by more than this for each letter is not followed to the end.
const HOPELESS_LAG = 1;

/**
 * Gives `cheapestParse({ letters, gaps }, ceiling)`, which tries each spacing of a text. It gives the best
 * `parse`, and how many letters that has `followed`: it stops early if a letter costs over `ceiling`.
 * `chanceCost` is that of the gaps. The parse holds only until the next call.
 */
export function createParser(model) {
    // Most keys leave the gaps alone, and a parse of a long text is megabytes.
    let last = {};

    return function* cheapestParse({ letters, gaps }, ceiling = Infinity) {
        const parseOf = (spacing) => createParse(model, spacing);
        if (last.gaps !== gaps) {
            const spacing = readSpacing(gaps);
            last = { gaps, spacing, parses: spacingsOf(spacing).map(parseOf) };
            yield;
        }
        let best = { mean: Infinity };
        for (const parse of [...last.parses, ...xSpacingsOf(letters, last.spacing).map(parseOf)]) {
            const surcharge = parse.spacing.surcharge / letters.length;
            const limit = Math.min(ceiling, best.mean - surcharge + HOPELESS_LAG);
            const followed = yield* parse.followInSteps(letters, limit);
            const mean = parse.costTo(followed) / followed + surcharge;
            if (mean < best.mean) best = { parse, followed, mean };
        }
        return { ...best, chanceCost: last.spacing.chanceCost };
    };
}
