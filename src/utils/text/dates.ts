const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function formatDay(date: Date, currentDate: Date): string {
  const previousDate = new Date(currentDate.getTime());
  previousDate.setDate(currentDate.getDate() - 1);
  if (date.toDateString() === currentDate.toDateString()) {
    return 'Today';
  }
  if (date.toDateString() === previousDate.toDateString()) {
    return 'Yesterday';
  }
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  const year = date.getFullYear();
  return year === currentDate.getFullYear() ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** Formats `isoDate` in local time: "Today, 09:12", "7 Jan, 14:05", "30 Dec 2026, 08:00". */
export function formatRecordDate(isoDate: string, currentDate: Date): string {
  const date = new Date(isoDate);
  const time = [date.getHours(), date.getMinutes()].map(part => String(part).padStart(2, '0'));
  return `${formatDay(date, currentDate)}, ${time.join(':')}`;
}
