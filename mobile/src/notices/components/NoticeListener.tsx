export function NoticeListener() {
  return null;
}
