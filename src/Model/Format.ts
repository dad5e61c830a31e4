// The interface is English, so digit grouping is too.
const numberFormat = new Intl.NumberFormat("en-US");

export const formatNumber = (value: number): string => numberFormat.format(value);

/** "1 country", "1,200 countries" */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Joins the non-empty parts of a caption with a middle dot. */
export const joinCaption = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(" · ");

/** "40 KB", "1.2 MB", "546 MB" */
export const formatByteCount = (byteCount: number): string => {
  const megabyteCount = byteCount / 1_000_000;
  if (megabyteCount < 1) return `${Math.ceil(byteCount / 1000)} KB`;
  return `${megabyteCount < 10 ? megabyteCount.toFixed(1) : formatNumber(Math.round(megabyteCount))} MB`;
};
