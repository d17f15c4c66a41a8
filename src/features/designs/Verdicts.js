import { Badge } from '../../components/Badge.js';
import { LOADING_WORDS, verdictWords } from '../../core/electrical/problems.js';
import { formatPercent } from '../../utils/numbers.js';

export const VERDICT_LOOKS = {
  pass: { color: 'pass', icon: 'check-circle' },
  fail: { color: 'fail', icon: 'alert-circle' },
  incomplete: { color: 'muted', icon: 'progress-question' },
};

/** The voltage drop verdict of an analysis or a listed design. Given `percent`, it shows that in place of words. */
export function DropBadge({ of: results, percent, isSmall }) {
  const words = verdictWords(results);
  const figure = percent !== undefined && results.verdict !== 'incomplete' && formatPercent(percent);
  return (
    <Badge
      {...VERDICT_LOOKS[results.verdict]}
      text={figure || words}
      label={figure ? `${words}: ${figure}` : words}
      isSmall={isSmall}
    />
  );
}

/** The wire loading verdict. It shows only a failure unless `isAlwaysShown`. */
export const LoadingBadge = ({ of: { loadingVerdict }, isAlwaysShown, isSmall }) =>
  (isAlwaysShown || loadingVerdict === 'fail') && (
    <Badge {...VERDICT_LOOKS[loadingVerdict]} text={LOADING_WORDS[loadingVerdict]} isSmall={isSmall} />
  );
