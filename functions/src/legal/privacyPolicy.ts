import type { LegalDocument } from './LegalDocument';

export const PRIVACY_POLICY: LegalDocument = {
  title: {
    en: 'Privacy policy',
    es: 'Política de privacidad',
    it: 'Informativa sulla privacy',
    de: 'Datenschutzerklärung',
  },
  summary: {
    en: 'Your walk is private unless you share it. Vieira has no advertising and no analytics, and we do not sell your data.',
    es: 'Tu camino es privado salvo que lo compartas. Vieira no tiene publicidad ni analítica, y no vendemos tus datos.',
    it: 'Il tuo cammino è privato finché non lo condividi. Vieira non ha pubblicità né strumenti di analisi, e non vendiamo i tuoi dati.',
    de: 'Deine Wanderung ist privat, solange du sie nicht teilst. Vieira hat weder Werbung noch Nutzungsanalyse, und wir verkaufen deine Daten nicht.',
  },
  updatedOn: '2027-01-09',
  sections: [
    {
      heading: {
        en: 'What we store',
        es: 'Qué guardamos',
        it: 'Cosa conserviamo',
        de: 'Was wir speichern',
      },
      listTag: 'ul',
      paragraphs: [
        {
          en: 'Your account: email address, display name, language and settings. A password is stored only as a hash. Browsing routes needs no account.',
          es: 'Tu cuenta: correo, nombre visible, idioma y ajustes. La contraseña solo se guarda como hash. Para ver las rutas no hace falta cuenta.',
          it: 'Il tuo account: email, nome visibile, lingua e impostazioni. La password è conservata solo come hash. Per consultare i percorsi non serve un account.',
          de: 'Dein Konto: E-Mail-Adresse, Anzeigename, Sprache und Einstellungen. Ein Passwort wird nur als Hash gespeichert. Routen ansehen kannst du ohne Konto.',
        },
        {
          en: 'Your walks: the precise GPS track of each stage, with its times, your time zone and your overnight stop. Recording continues with the screen off and stops when you pause or end the stage.',
          es: 'Tus caminos: el recorrido GPS preciso de cada etapa, con sus horas, tu zona horaria y dónde duermes. El registro sigue con la pantalla apagada y se detiene al pausar o terminar la etapa.',
          it: 'I tuoi cammini: la traccia GPS precisa di ogni tappa, con orari, fuso orario e pernottamento. La registrazione continua a schermo spento e si ferma quando metti in pausa o concludi la tappa.',
          de: 'Deine Wanderungen: die genaue GPS-Strecke jeder Etappe mit Uhrzeiten, Zeitzone und Übernachtungsort. Die Aufzeichnung läuft bei ausgeschaltetem Bildschirm weiter und endet, wenn du die Etappe pausierst oder beendest.',
        },
        {
          en: 'What you add: journal entries, stamps, places, your own routes, and photos with when and where they were taken.',
          es: 'Lo que añades: notas del diario, sellos, lugares, tus rutas y fotos con su fecha y lugar.',
          it: 'Ciò che aggiungi: note del diario, timbri, luoghi, i tuoi percorsi e foto con data e luogo dello scatto.',
          de: 'Was du hinzufügst: Tagebucheinträge, Stempel, Orte, eigene Routen und Fotos mit Zeit und Ort der Aufnahme.',
        },
        {
          en: 'Your contacts: connections, messages, board posts, blocks and reports; follow links, when each was last opened, and the names and messages that followers send.',
          es: 'Tus contactos: conexiones, mensajes, avisos del tablón, bloqueos y denuncias; los enlaces de seguidores, cuándo se abrieron por última vez y los nombres y mensajes que envían.',
          it: 'I tuoi contatti: connessioni, messaggi, post in bacheca, blocchi e segnalazioni; i link per chi ti segue, la loro ultima apertura e i nomi e i messaggi inviati.',
          de: 'Deine Kontakte: Verbindungen, Nachrichten, Pinnwand-Beiträge, Blockierungen und Meldungen; Begleiter-Links, ihr letzter Aufruf sowie Namen und Grüße, die Begleiter senden.',
        },
        {
          en: 'Your phone’s notification token and the store’s reference for each purchase. We never see your payment details.',
          es: 'El identificador de notificaciones de tu móvil y la referencia de la tienda de cada compra. Nunca vemos tus datos de pago.',
          it: 'Il token per le notifiche del telefono e il riferimento dello store per ogni acquisto. Non vediamo mai i tuoi dati di pagamento.',
          de: 'Das Mitteilungs-Token deines Handys und die Store-Kennung jedes Kaufs. Deine Zahlungsdaten sehen wir nie.',
        },
        {
          en: 'To limit abuse, usage counters under a hash of the account’s id, email address or IP address, which expire after a day at most. Our host also keeps request logs with IP addresses.',
          es: 'Para limitar los abusos, contadores de uso bajo un hash del identificador de la cuenta, del correo o de la dirección IP, que caducan en un día como máximo. Nuestro alojamiento también guarda registros de peticiones con direcciones IP.',
          it: 'Per limitare gli abusi, contatori d’uso legati a un hash dell’identificativo dell’account, dell’email o dell’indirizzo IP, che scadono al massimo dopo un giorno. Il nostro hosting conserva anche i log delle richieste con gli indirizzi IP.',
          de: 'Gegen Missbrauch: Nutzungszähler unter einem Hash der Kontokennung, der E-Mail- oder der IP-Adresse, die spätestens nach einem Tag ablaufen. Unser Hoster führt außerdem Zugriffsprotokolle mit IP-Adressen.',
        },
      ],
    },
    {
      heading: {
        en: 'Who sees what',
        es: 'Quién ve qué',
        it: 'Chi vede cosa',
        de: 'Wer was sieht',
      },
      listTag: 'ul',
      paragraphs: [
        {
          en: 'Anyone who holds one of your follow links sees your name and that walk’s route, progress, stage times, overnight stops, photos and added places, until you revoke the link. They never see your GPS track or your journal entries.',
          es: 'Quien tenga uno de tus enlaces ve tu nombre y la ruta, el avance, los tiempos de etapa, las pernoctas, las fotos y los lugares añadidos de ese camino, hasta que lo revoques. Nunca ve tu recorrido GPS ni las notas de tu diario.',
          it: 'Chi ha uno dei tuoi link vede il tuo nome e percorso, avanzamento, tempi di tappa, pernottamenti, foto e luoghi aggiunti di quel cammino, finché non lo revochi. Non vede mai la traccia GPS né le note del diario.',
          de: 'Wer einen deiner Begleiter-Links hat, sieht deinen Namen sowie Route, Fortschritt, Etappenzeiten, Übernachtungen, Fotos und hinzugefügte Orte dieser Wanderung, bis du den Link widerrufst. Deine GPS-Strecke und deine Tagebucheinträge bleiben verborgen.',
        },
        {
          en: 'Only if you turn visibility on, pilgrims on your route see your name and your position along it, rounded to 500 m, for up to 12 hours.',
          es: 'Solo si activas la visibilidad, los peregrinos de tu ruta ven tu nombre y tu posición en ella, redondeada a 500 m, durante un máximo de 12 horas.',
          it: 'Solo se attivi la visibilità, i pellegrini sul tuo percorso vedono il tuo nome e la tua posizione lungo la via, arrotondata a 500 m, per un massimo di 12 ore.',
          de: 'Nur wenn du die Sichtbarkeit einschaltest, sehen Pilger auf deiner Route bis zu 12 Stunden lang deinen Namen und deine auf 500 m gerundete Position auf dem Weg.',
        },
        {
          en: 'A board post shows your name, its text and its rounded position to pilgrims on the route for 48 hours, even with visibility off.',
          es: 'Un aviso del tablón muestra tu nombre, su texto y su posición redondeada a los peregrinos de la ruta durante 48 horas, aunque no estés visible.',
          it: 'Un post in bacheca mostra per 48 ore ai pellegrini sul percorso il tuo nome, il testo e la posizione arrotondata, anche con la visibilità disattivata.',
          de: 'Ein Pinnwand-Beitrag zeigt Pilgern auf der Route 48 Stunden lang deinen Namen, den Text und die gerundete Position, auch bei ausgeschalteter Sichtbarkeit.',
        },
        {
          en: 'Connections see your name and your messages to them. Messages are not end-to-end encrypted. A report sends us a copy of the post or recent messages concerned.',
          es: 'Tus contactos ven tu nombre y los mensajes que les envías. Los mensajes no tienen cifrado de extremo a extremo. Una denuncia nos envía una copia del aviso o de los mensajes recientes afectados.',
          it: 'I tuoi contatti vedono il tuo nome e i messaggi che invii loro. I messaggi non hanno crittografia end-to-end. Una segnalazione ci invia una copia del post o dei messaggi recenti interessati.',
          de: 'Kontakte sehen deinen Namen und deine Nachrichten an sie. Nachrichten sind nicht Ende-zu-Ende-verschlüsselt. Bei einer Meldung erhalten wir eine Kopie des Beitrags oder der letzten Nachrichten.',
        },
      ],
    },
    {
      heading: {
        en: 'Your health app',
        es: 'Tu app de salud',
        it: 'La tua app per la salute',
        de: 'Deine Gesundheits-App',
      },
      paragraphs: [
        {
          en: 'With your permission, Vieira writes each stage to Apple Health or Health Connect as a hike with its distance and route. It reads nothing from them.',
          es: 'Con tu permiso, Vieira guarda cada etapa en Salud de Apple o Health Connect como una caminata con su distancia y recorrido. No lee nada de ellas.',
          it: 'Con il tuo permesso, Vieira salva ogni tappa in Apple Salute o Health Connect come escursione con distanza e tracciato. Non legge nulla da queste app.',
          de: 'Mit deiner Erlaubnis speichert Vieira jede Etappe als Wanderung mit Distanz und Strecke in Apple Health oder Health Connect. Gelesen wird dort nichts.',
        },
      ],
    },
    {
      heading: { en: 'Service providers', es: 'Proveedores', it: 'Fornitori', de: 'Dienstleister' },
      paragraphs: [
        {
          en: 'Google (Firebase) hosts accounts and data. Mapbox, and the map provider of the follower page, receive the viewer’s IP address and the map areas loaded. Apple and Google deliver notifications and handle payments. A mail provider delivers our emails. These providers may process data outside the European Union.',
          es: 'Google (Firebase) aloja las cuentas y los datos. Mapbox y el proveedor de mapas de la página de seguidores reciben la IP de quien mira y las zonas del mapa cargadas. Apple y Google entregan las notificaciones y gestionan los pagos. Un proveedor de correo envía nuestros mensajes. Estos proveedores pueden tratar datos fuera de la Unión Europea.',
          it: 'Google (Firebase) ospita account e dati. Mapbox e il fornitore di mappe della pagina per chi ti segue ricevono l’IP di chi guarda e le aree di mappa caricate. Apple e Google recapitano le notifiche e gestiscono i pagamenti. Un fornitore di posta invia le nostre email. Questi fornitori possono trattare dati fuori dall’Unione europea.',
          de: 'Google (Firebase) hostet Konten und Daten. Mapbox und der Kartenanbieter der Begleiter-Seite erhalten die IP-Adresse und die geladenen Kartenausschnitte. Apple und Google stellen Mitteilungen zu und wickeln Zahlungen ab. Ein Mail-Anbieter versendet unsere E-Mails. Diese Dienstleister können Daten außerhalb der Europäischen Union verarbeiten.',
        },
        {
          en: 'Our server requests forecasts for the ends of stages. The weather provider does not learn who asked.',
          es: 'Nuestro servidor pide el pronóstico de los finales de etapa. El proveedor del tiempo no sabe quién lo consulta.',
          it: 'Il nostro server richiede le previsioni per i punti di arrivo delle tappe. Il fornitore meteo non sa chi le ha chieste.',
          de: 'Unser Server ruft Vorhersagen für Etappenziele ab. Der Wetteranbieter erfährt nicht, wer gefragt hat.',
        },
      ],
    },
    {
      heading: {
        en: 'How long we keep it',
        es: 'Cuánto tiempo lo guardamos',
        it: 'Per quanto tempo',
        de: 'Wie lange wir speichern',
      },
      paragraphs: [
        {
          en: 'Expired posts and shared positions are deleted within an hour. Everything else stays until you delete it or your account. After an account is deleted, our database keeps only a one-way hash of its id with the date. Logs, and reports already emailed to us, are not erased with it.',
          es: 'Los avisos y las posiciones compartidas que caducan se borran en una hora. Lo demás se conserva hasta que lo borres o elimines tu cuenta. Después, nuestra base de datos solo guarda un hash irreversible de su identificador y la fecha. Los registros y las denuncias ya recibidas por correo no se borran con ella.',
          it: 'I post e le posizioni condivise scaduti sono eliminati entro un’ora. Il resto rimane finché non lo elimini o elimini l’account. Dopo, il nostro database conserva solo un hash irreversibile del suo identificativo e la data. I log e le segnalazioni già ricevute via email non vengono cancellati con l’account.',
          de: 'Abgelaufene Beiträge und geteilte Positionen werden binnen einer Stunde gelöscht. Alles andere bleibt, bis du es oder dein Konto löschst. Danach behält unsere Datenbank nur einen Einweg-Hash der Kontokennung mit dem Datum. Protokolle und bereits an uns gemailte Meldungen werden dabei nicht gelöscht.',
        },
      ],
    },
    {
      heading: { en: 'Your rights', es: 'Tus derechos', it: 'I tuoi diritti', de: 'Deine Rechte' },
      paragraphs: [
        {
          en: 'We process your data to provide the service you asked for, with your consent for location, health and notifications, and in our legitimate interest in preventing abuse. You can withdraw a permission in your phone’s settings.',
          es: 'Tratamos tus datos para prestar el servicio que pides, con tu consentimiento para la ubicación, la salud y las notificaciones, y por nuestro interés legítimo en evitar abusos. Puedes retirar un permiso en los ajustes del móvil.',
          it: 'Trattiamo i tuoi dati per fornire il servizio richiesto, con il tuo consenso per posizione, salute e notifiche, e per il nostro legittimo interesse a prevenire abusi. Puoi revocare un permesso nelle impostazioni del telefono.',
          de: 'Wir verarbeiten deine Daten, um den gewünschten Dienst zu erbringen, mit deiner Einwilligung für Standort, Gesundheit und Mitteilungen sowie aus berechtigtem Interesse am Schutz vor Missbrauch. Berechtigungen kannst du in den Handy-Einstellungen entziehen.',
        },
        {
          en: 'Write to us to see, correct, export or erase your data, or to restrict or object to its use. You may also complain to your data protection authority.',
          es: 'Escríbenos para consultar, corregir, exportar o borrar tus datos, o para limitar su uso u oponerte a él. También puedes reclamar ante tu autoridad de protección de datos.',
          it: 'Scrivici per vedere, correggere, esportare o cancellare i tuoi dati, o per limitarne l’uso od opporti. Puoi anche presentare reclamo all’autorità per la protezione dei dati.',
          de: 'Schreib uns, um deine Daten einzusehen, zu berichtigen, zu exportieren oder zu löschen, ihre Nutzung einzuschränken oder ihr zu widersprechen. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.',
        },
      ],
    },
  ],
};
