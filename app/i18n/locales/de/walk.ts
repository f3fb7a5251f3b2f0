import type * as en from '../en';

export const walk: typeof en.walk = {
  access: {
    undetermined: {
      title: 'Vieira braucht deinen Standort',
      message: 'Gleich fragt dein Handy nach. Wähle den genauen Standort beim Verwenden der App.',
    },
    denied: {
      title: 'Standort ist nicht erlaubt',
      message:
        'Vieira weiß nicht, wo du bist. Erlaube in den Einstellungen den Standort beim Verwenden der App.',
    },
    approximate: {
      title: 'Genauer Standort ist aus',
      message:
        'Ein ungefährer Standort kann um Kilometer abweichen. Schalte in den Einstellungen den genauen Standort für Vieira ein.',
    },
    servicesOff: {
      title: 'Ortung ist ausgeschaltet',
      message:
        'Die Ortung ist für das ganze Handy aus. Schalte sie in den Einstellungen ein und komm zurück.',
    },
    continue: 'Weiter',
    notNow: 'Nicht jetzt',
    noFix: 'Dein Standort wurde nicht gefunden. Versuche es unter freiem Himmel.',
  },
  disclosure: {
    recording: {
      title: 'Zeichnet auch in der Tasche auf',
      message:
        'Vieira erfasst deinen Standort für die Etappe, auch im Hintergrund und bei ausgeschaltetem Bildschirm. Mit der Pause oder dem Etappenende hört das auf.',
    },
    followers: {
      title: 'Dein Track bleibt privat',
      message:
        'Er wird in deinem Konto gespeichert. Wen du einlädst, sieht Fortschritt, Übernachtungen und Fotos.',
    },
    trail: {
      title: 'Für andere Pilger verborgen',
      message:
        'Sie sehen deine Position, auf 500 m gerundet, nur wenn du das einschaltest oder etwas postest.',
    },
    position: {
      title: 'Zeigt, wo du bist',
      message:
        'Vieira bestimmt deine Position, solange diese Ansicht offen ist. Es wird nichts aufgezeichnet.',
    },
  },
  notification: {
    title: 'Deine Etappe wird aufgezeichnet',
    body: 'Öffne Vieira zum Pausieren oder Beenden.',
  },
  start: {
    title: 'Loswandern',
    from: 'Start · km {{km}}',
    to: 'Ziel · km {{km}}',
    popular: 'Beliebte Startorte',
    chooseStart: 'Wo startest du?',
    chooseEnd: 'Wo ist dein Ziel?',
    search: 'Orte suchen',
    noMatch: 'Auf diesem Abschnitt heißt kein Ort so.',
    yourStages: 'Deine Etappen',
    stagesDetail: 'Beende jeden Tag, wo du willst',
    now: 'Jetzt starten',
    later: 'Für später',
    saved: 'Als geplante Wanderung im Tagebuch gespeichert',
    signInTitle: 'Melde dich zum Wandern an',
    signInMessage: 'Deine Etappen werden in deinem Konto gespeichert.',
    dailyAverage: 'Pro Tag',
    compostela: {
      eligible: 'Lang genug für die Compostela, die 100 km zu Fuß verlangt.',
      tooShort: 'Die Compostela verlangt mindestens 100 km zu Fuß.',
    },
  },
  switchWalk: {
    title: 'Andere Wanderung pausieren?',
    message:
      'Du wanderst schon von {{from}} nach {{to}}. Dort bleibt alles erhalten, und du kannst sie im Tagebuch fortsetzen.',
    confirm: 'Pausieren und starten',
  },
  phase: {
    planned: 'Geplant',
    recording: 'Aufzeichnung',
    notRecording: 'Keine Aufzeichnung',
    paused: 'Pausiert',
    betweenStages: 'Zwischen Etappen',
  },
  stats: {
    distance: 'Strecke',
    time: 'Zeit',
    pace: 'min / km',
    ascent: 'Aufstieg',
  },
  distanceTo: '{{distance}} bis {{place}}',
  distanceFrom: '{{distance}} von {{place}}',
  active: {
    map: 'Karte der heutigen Etappe',
    minimize: 'Minimieren',
    recenter: 'Karte zentrieren',
    firstStage: 'Erste Etappe',
    nextStage: 'Nächste Etappe',
    about: 'ca. {{time}}',
    arrived: 'Du hast {{place}} erreicht',
    water: 'Wasser {{distance}}',
    food: 'Essen {{distance}}',
    following_one: '{{count}} Begleiter',
    following_other: '{{count}} Begleiter',
    invite: 'Einladen',
    addPhoto: 'Foto',
    stamp: 'Stempel',
    post: 'Posten',
    pause: 'Pause',
    resume: 'Weiter',
    startStage: 'Heutige Etappe starten',
    openJournal: 'Zum Tagebuch',
    stageGuide: 'Etappenführer und Wetter',
    pauseWalk: 'Wanderung pausieren',
    pauseWalkDetail: 'Für eine längere Pause bis zur nächsten Etappe',
    here: 'hier',
  },
  notice: {
    noSignal:
      'Seit zwei Minuten kein brauchbares GPS-Signal. Unter freiem Himmel geht es von selbst weiter.',
    task: 'Dein Handy hat das GPS nicht gestartet.',
    storage: 'Dein Handy ist voll. Schaffe Platz, um weiter aufzuzeichnen.',
    offRouteTitle: 'Du bist abseits des Weges',
    offRoute:
      'Der Weg ist {{distance}} entfernt. Sieh auf die Karte und suche die letzte Markierung.',
    otherPhoneTitle: 'Auf einem anderen Handy läuft eine Etappe',
    otherPhone:
      'Beende sie dort, um ihre {{distance}} zu behalten. Hier kannst du jederzeit eine neue starten.',
    offline: 'Kein Empfang. Deine Wanderung wird auf dem Handy gespeichert und später hochgeladen.',
    overdueTitle: 'Deine Etappe vom {{date}} ist noch offen',
    overdue: 'Beende sie vor dem Aufbruch, damit heute eine eigene Etappe wird.',
  },
  hostels: {
    next: 'Nächste Herberge',
    title: 'Herbergen in der Nähe',
    subtitle: 'Ohne die, die heute als geschlossen gelten.',
    here: 'Hier',
  },
  emergency: {
    title: 'Notfall',
    subtitle: 'Die 112 ist kostenlos und nutzt jedes verfügbare Netz.',
    call: '112 anrufen',
    readOut: 'Lies das der Leitstelle vor',
    measured: 'Gemessen {{age}}',
    copy: 'Position kopieren',
    locate: 'Position bestimmen',
    unknown:
      'Deine Position ist noch unbekannt. Nenne der Leitstelle deinen Weg und den letzten Ort.',
  },
  endStage: {
    action: 'Etappe beenden',
    title: 'Wo übernachtest du?',
    save: 'Etappe speichern',
    finishes: 'Das ist dein Ziel. Mit dieser Etappe schließt du deine Wanderung ab.',
    saveAndFinish: 'Speichern und abschließen',
    saveWithoutFinishing: 'Nur Etappe speichern',
  },
  overnight: {
    label: 'Übernachtung',
    placeholder: 'Ort, Herberge oder anderes',
    showAll: 'Alle {{count}} Orte zeigen',
    editTitle: 'Wo hast du übernachtet?',
  },
  discard: {
    action: 'Diese Etappe verwerfen',
    title: 'Diese Etappe verwerfen?',
    message:
      'Ihr Track und ihre {{distance}} gehen verloren. Fotos, Stempel und frühere Etappen bleiben.',
  },
  finish: {
    action: 'Wanderung abschließen',
    title: 'Wanderung abschließen?',
    message:
      'Alles Gewanderte bleibt erhalten. Du kannst keine Etappen mehr hinzufügen, und Begleiter können nichts mehr senden.',
    doneTitle: 'Diese Wanderung ist abgeschlossen',
    doneMessage: 'Alle Etappen, Fotos und Nachrichten stehen in deinem Tagebuch.',
    openRecap: 'Zum Rückblick',
  },
  summary: {
    title: 'Etappe geschafft',
    map: 'Karte des aufgezeichneten Tracks',
    noTrack: 'Auf dieser Etappe wurde kein Track aufgezeichnet.',
    write: 'Schreiben',
  },
  progress: {
    label: 'Fortschritt der ganzen Wanderung',
    walked: '{{distance}} gewandert',
  },
  health: {
    saving: 'Wird in {{name}} gespeichert …',
    saved: 'In {{name}} gespeichert',
    notSaved: 'Nicht in {{name}} gespeichert',
    failed: 'Die Etappe ist in deinem Tagebuch sicher.',
    denied: 'Erlaube Vieira, Trainings zu schreiben, und versuche es erneut.',
    partial: 'Erlaube alle drei: Trainings, Strecke und Routen.',
    unavailable: '{{name}} fehlt auf diesem Handy oder braucht ein Update.',
  },
  bar: {
    open: 'Wanderung öffnen: {{title}}, {{detail}}',
    walkingTo: 'Nach {{place}}',
  },
  existing: {
    title: 'Du hast schon eine Wanderung auf dieser Route',
    continue: 'Wanderung fortsetzen',
    startNew: 'Neue Wanderung beginnen',
    confirmTitle: 'Neue Wanderung beginnen?',
    confirmMessage:
      'Deine Begleiter-Links, dein Tagebuch und deine Stempel bleiben bei der anderen Wanderung. Deine Begleiter sehen die neue erst, wenn du sie erneut einlädst.',
    confirm: 'Neue Wanderung planen',
  },
};
