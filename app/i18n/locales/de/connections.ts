import type * as en from '../en';

export const connections: typeof en.connections = {
  connect: {
    title: 'Verbinden',
    subtitle: 'Bleib mit anderen Pilgern in Kontakt',
    myCode: 'Mein QR',
    scan: 'QR scannen',
  },
  code: {
    label: 'Dein QR-Code zum Verbinden',
    countdown: 'Gilt einmal · noch {{time}}',
    creating: 'Dein Code wird erstellt',
    instruction: 'Lass die andere Person diesen Code scannen. Danach könnt ihr euch schreiben.',
    offlineTitle: 'Dein Code braucht Empfang',
    offlineMessage: 'Beide Handys müssen online sein. Dein Code erscheint, sobald du Empfang hast.',
    failedTitle: 'Dein Code konnte nicht erstellt werden',
  },
  scan: {
    instruction:
      'Richte die Kamera auf den Code der anderen Person. Sie findet ihn unter „Mein QR“.',
    connecting: 'Wird verbunden',
    again: 'Erneut scannen',
  },
  camera: {
    undetermined: {
      title: 'Scanne den Code eines Pilgers',
      message: 'Die Kamera liest nur den Code. Es wird kein Bild gespeichert.',
      action: 'Kamera öffnen',
    },
    denied: {
      title: 'Vieira darf die Kamera nicht nutzen',
      message: 'Erlaube es in den Einstellungen oder lass die andere Person deinen Code scannen.',
    },
    failed: {
      title: 'Die Kamera startet nicht',
      message: 'Schließe andere Apps, die sie nutzen, oder lass deinen Code scannen.',
    },
  },
  refusal: {
    foreignCode: 'Das ist kein Vieira-Code. Bitte die Person, „Mein QR“ zu öffnen.',
    selfScan: 'Das ist dein eigener Code. Scanne den der anderen Person.',
    alreadyConnected: 'Ihr seid schon verbunden. Schau unter „Chats“.',
    tokenUsed: 'Dieser Code wurde schon benutzt. Bitte um einen neuen.',
    tokenExpired: 'Dieser Code ist abgelaufen. Bitte um einen neuen.',
    userUnavailable: 'Mit dieser Person kannst du dich nicht verbinden.',
    offline: 'Kein Empfang. Beide Handys müssen online sein.',
  },
  connected: {
    title: 'Du und {{name}} seid verbunden',
    message: 'Ihr könnt euch jetzt schreiben, wohin der Weg euch auch führt.',
    write: 'Hallo sagen',
    another: 'Mit jemand anderem verbinden',
  },
  list: {
    empty: {
      title: 'Bleib deiner Camino-Familie nah',
      message:
        'Jemanden kennengelernt? Scanne den QR-Code oder zeig deinen, damit ihr euch schreiben könnt.',
    },
    ownMessage: 'Du: {{text}}',
    noMessages: 'Noch keine Nachrichten',
    unread: 'Neu',
  },
  conversation: {
    offline: 'Kein Empfang. Nachrichten werden später gesendet.',
    failed: 'Neue Nachrichten lassen sich gerade nicht laden.',
    since: 'Verbunden seit {{date}}',
    empty: {
      title: 'Sag {{name}} Hallo',
      message: 'Ein einfaches „Buen Camino!“ ist ein guter Anfang.',
    },
    ended: {
      title: 'Dieser Chat ist beendet',
      message: 'Ihr seid nicht mehr verbunden, deshalb sind die Nachrichten gelöscht.',
    },
    earlier: 'Frühere Nachrichten anzeigen',
    yesterday: 'Gestern',
  },
  message: {
    label: 'Nachricht',
    send: 'Senden',
    sending: 'Wird gesendet',
    failed: 'Nicht gesendet',
  },
  menu: {
    options: 'Optionen für {{name}}',
    message: 'Nachricht schreiben',
    connect: 'Beim Treffen verbinden',
    connectDetail: 'Scanne den QR-Code, um euch zu schreiben',
    disconnect: 'Verbindung trennen',
    report: 'Melden',
    block: 'Blockieren',
  },
  disconnect: {
    title: 'Verbindung zu {{name}} trennen?',
    message:
      'Euer Chat wird für euch beide gelöscht. Um euch wieder zu verbinden, müsst ihr einen neuen Code scannen.',
    done: 'Verbindung zu {{name}} getrennt',
  },
  block: {
    title: '{{name}} blockieren?',
    message:
      'Ihr seht weder einander noch eure Beiträge und könnt euch nicht verbinden. Ein Chat wird gelöscht. Die Person erfährt nichts davon.',
    hide: 'Mich auch für alle verbergen',
    hideDetail: 'Wer blockiert ist, könnte dich mit einem anderen Konto sehen.',
    done: '{{name}} ist blockiert',
  },
  report: {
    title: '{{name}} melden',
    postEvidence: 'Wir prüfen diesen Beitrag. Wer ihn gemeldet hat, bleibt geheim.',
    personEvidence:
      'Wir prüfen das samt euren letzten Nachrichten. Wer gemeldet hat, bleibt geheim.',
    reasonLabel: 'Grund',
    reasons: {
      harassment: 'Belästigung oder Drohung',
      offensive: 'Anstößiger Text oder Name',
      spam: 'Spam oder Werbung',
      safety: 'Ich fühle mich unsicher',
      other: 'Etwas anderes',
    },
    emergency: 'Wenn du in Gefahr bist, ruf sofort die 112 an.',
    details: 'Details (optional)',
    alsoBlock: '{{name}} auch blockieren',
    submit: 'Meldung senden',
    done: 'Danke. Wir kümmern uns darum.',
  },
  blocked: {
    title: 'Blockierte Personen',
    explanation: 'Du und diese Personen könnt euch nicht sehen, verbinden oder schreiben.',
    offline: 'Kein Empfang. Änderungen werden später gesendet.',
    since: 'Seit {{date}}',
    pending: 'Noch nicht gesendet',
    empty: {
      title: 'Niemand ist blockiert',
      message:
        'Wenn dich jemand stört, blockiere die Person über ihren Namen, ihren Beitrag oder euren Chat.',
    },
    unblock: 'Freigeben',
    unblockTitle: '{{name}} freigeben?',
    unblockMessage:
      'Ihr seht einander und eure Beiträge wieder. Zum Schreiben müsst ihr euch neu verbinden.',
  },
};
