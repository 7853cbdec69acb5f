const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** Notifee parses a notification's text as HTML on Android and shows it unchanged on iOS. */
export function formatNotifeeText(lines: readonly string[], platform: string): string {
  return platform === 'android' ? lines.map(escapeHtml).join('<br>') : lines.join('\n');
}
