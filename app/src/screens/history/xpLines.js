// How an activity's XP came about, as lines that add up to it.
import { activityType } from '@wellbeing/rules/catalogue';
import { BODY_MINUTES_CAP, wholeMinutes } from '@wellbeing/rules/xp';
import { formatMinutes, formatNumber, plural } from '../../data/format';

export function xpLines({ typeId, durationSec, xp, cappedMinutes, sharedMinutes }) {
  if (typeId === 'daily-question') return [{ title: 'Answering the day’s question', xp }];
  if (typeId === 'journal') {
    return [{ title: 'A journal entry', hint: 'The first entry of each day earns XP.', xp }];
  }

  const rate = activityType(typeId).xpPerMinute;
  const minutes = wholeMinutes(durationSec);
  const less = (count, why, hint) =>
    count > 0 && { title: `${plural(count, 'minute')} ${why}`, hint, xp: -count * rate };
  return [
    {
      title: `${formatNumber(minutes)} min × ${rate} XP`,
      hint: 'Whole active minutes, at this activity’s rate.',
      xp: minutes * rate,
    },
    less(Math.min(sharedMinutes, minutes), 'counted already', 'Another recording covers the same time.'),
    less(
      cappedMinutes,
      'over the daily cap',
      `Body XP counts for ${formatMinutes(BODY_MINUTES_CAP)} a day, highest rates first. Challenges count every minute.`,
    ),
  ].filter(Boolean);
}
