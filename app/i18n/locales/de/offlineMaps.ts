import type * as en from '../en';

export const offlineMaps: typeof en.offlineMaps = {
  title: 'Offline-Karten',
  subtitle: 'Karten für Wege ohne Empfang',
  downloadMaps: 'Karten herunterladen',
  viewDownloads: 'Downloads ansehen',
  estimatedSize: 'Etwa {{size}}',
  storage: 'Auf diesem Handy · {{percent}} % des Kartenlimits',
  empty: {
    title: 'Nimm die Karte mit',
    message:
      'In den Bergen fehlt oft der Empfang. Lade deine Route im WLAN, dann ist die Karte da, wenn du sie brauchst.',
  },
  sheet: {
    wholeRoute: 'Ganze Route',
    section: 'Abschnitt',
    explanation:
      'Umfasst den Weg und 2 km zu jeder Seite. Etappen und Herbergen hast du schon ohne Empfang dabei.',
    from: 'Ab {{name}}',
    to: 'Bis {{name}}',
    fromTitle: 'Start des Abschnitts',
    toTitle: 'Ende des Abschnitts',
    download: 'Herunterladen',
    downloadLater: 'Später herunterladen',
    offline: 'Kein Empfang. Der Download kann starten, sobald du wieder WLAN hast.',
  },
  mobileData: {
    question: 'Du nutzt mobile Daten, und Karten sind groß. Trotzdem jetzt laden?',
    allow: 'Mobile Daten nutzen',
    wait: 'Auf WLAN warten',
  },
  refusal: {
    alreadyRequested: 'Diese Etappen sind schon in deinen Downloads.',
    tilePackLimit:
      'So viele Karten kann ein Handy nicht speichern. Wähle einen kürzeren Abschnitt oder lösche einen anderen Download.',
  },
  status: {
    queued: 'In der Warteschlange',
    downloading: 'Wird geladen',
    ready: 'Bereit',
    failed: 'Fehlgeschlagen',
  },
  waitingFor: {
    signal: 'Wartet auf Empfang',
    wifi: 'Wartet auf WLAN',
  },
  region: {
    progress: '{{percent}} % von ca. {{size}}',
    progressLabel: 'Fortschritt des Downloads',
    failure: 'Der Download wurde unterbrochen. Prüfe Empfang und freien Speicher.',
    unknownRoute: 'Deine Route',
  },
  deletion: {
    label: 'Karte löschen: {{name}}',
    title: 'Diese Karte löschen?',
    message:
      'Du brauchst dann Empfang, um sie zu sehen. Etappen aus anderen Downloads bleiben auf deinem Handy.',
    confirm: 'Karte löschen',
  },
  cancellation: {
    label: 'Download stoppen: {{name}}',
    title: 'Download stoppen?',
    message: 'Was bisher geladen wurde, wird von deinem Handy entfernt.',
    confirm: 'Download stoppen',
  },
  outdated: {
    title: 'Route geändert',
    message:
      'Du hast die Route nach dem Download bearbeitet. Für Teile davon kann die Karte fehlen.',
    action: 'Karten aktualisieren',
  },
};
