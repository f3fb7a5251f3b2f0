import type { LegalDocument } from './LegalDocument';

export const TERMS: LegalDocument = {
  title: {
    en: 'Terms of use',
    es: 'Condiciones de uso',
    it: 'Termini di utilizzo',
    de: 'Nutzungsbedingungen',
  },
  summary: {
    en: 'These terms apply between you and the operator named below when you use Vieira or a follow link.',
    es: 'Estas condiciones rigen entre tú y el responsable indicado abajo cuando usas Vieira o un enlace de seguidor.',
    it: 'Questi termini valgono tra te e il titolare indicato in fondo quando usi Vieira o un link per seguire qualcuno.',
    de: 'Diese Bedingungen gelten zwischen dir und dem unten genannten Betreiber, wenn du Vieira oder einen Begleiter-Link nutzt.',
  },
  updatedOn: '2027-01-09',
  sections: [
    {
      heading: {
        en: 'Walking safely',
        es: 'Caminar con seguridad',
        it: 'Camminare in sicurezza',
        de: 'Sicher unterwegs',
      },
      paragraphs: [
        {
          en: 'Routes, hostel details and forecasts can be wrong or out of date. Follow the waymarks, local signs and your own judgement.',
          es: 'Las rutas, los datos de los albergues y los pronósticos pueden ser erróneos o estar desfasados. Sigue las flechas, las señales locales y tu propio criterio.',
          it: 'Percorsi, dati degli ostelli e previsioni possono essere errati o superati. Segui i segnavia, i cartelli locali e il tuo giudizio.',
          de: 'Routen, Herbergsangaben und Vorhersagen können falsch oder veraltet sein. Folge den Wegzeichen, der Beschilderung und deinem eigenen Urteil.',
        },
        {
          en: 'Vieira is not an emergency service, and a follower page updates only when the walker has signal. In an emergency, call 112.',
          es: 'Vieira no es un servicio de emergencias, y la página de seguidores solo se actualiza cuando quien camina tiene cobertura. En una emergencia, llama al 112.',
          it: 'Vieira non è un servizio di emergenza, e la pagina per chi segue si aggiorna solo quando chi cammina ha segnale. In caso di emergenza chiama il 112.',
          de: 'Vieira ist kein Notdienst, und eine Begleiter-Seite wird nur bei Empfang aktualisiert. Wähle im Notfall die 112.',
        },
      ],
    },
    {
      heading: {
        en: 'Your account and content',
        es: 'Tu cuenta y tu contenido',
        it: 'Il tuo account e i tuoi contenuti',
        de: 'Dein Konto und deine Inhalte',
      },
      paragraphs: [
        {
          en: 'You must be at least 16 and use an email address of your own. What you write and photograph stays yours. You allow us to store it and to show it to the people you share it with. You can delete your account at any time.',
          es: 'Debes tener al menos 16 años y usar un correo propio. Lo que escribes y fotografías sigue siendo tuyo. Nos permites guardarlo y mostrarlo a las personas con quienes lo compartes. Puedes eliminar tu cuenta cuando quieras.',
          it: 'Devi avere almeno 16 anni e usare un tuo indirizzo email. Ciò che scrivi e fotografi resta tuo. Ci permetti di conservarlo e mostrarlo alle persone con cui lo condividi. Puoi eliminare l’account in ogni momento.',
          de: 'Du musst mindestens 16 sein und eine eigene E-Mail-Adresse verwenden. Was du schreibst und fotografierst, bleibt deins. Du erlaubst uns, es zu speichern und denen zu zeigen, mit denen du es teilst. Du kannst dein Konto jederzeit löschen.',
        },
      ],
    },
    {
      heading: {
        en: 'Community rules',
        es: 'Normas de la comunidad',
        it: 'Regole della comunità',
        de: 'Gemeinschaftsregeln',
      },
      listTag: 'ul',
      paragraphs: [
        {
          en: 'No harassment, threats, hate, or sexual or violent content, in posts, messages, photos or names.',
          es: 'Nada de acoso, amenazas, odio ni contenido sexual o violento en avisos, mensajes, fotos o nombres.',
          it: 'Niente molestie, minacce, odio o contenuti sessuali o violenti in post, messaggi, foto o nomi.',
          de: 'Keine Belästigung, Drohungen, Hetze oder sexuellen oder gewalttätigen Inhalte in Beiträgen, Nachrichten, Fotos oder Namen.',
        },
        {
          en: 'Do not pursue anyone who does not want your company, and do not publish another person’s location or personal details.',
          es: 'No sigas a quien no quiere tu compañía ni publiques la ubicación o los datos personales de otra persona.',
          it: 'Non seguire chi non desidera la tua compagnia e non pubblicare posizione o dati personali altrui.',
          de: 'Verfolge niemanden, der deine Gesellschaft nicht will, und veröffentliche keine Standorte oder persönlichen Daten anderer.',
        },
        {
          en: 'No advertising, scams, false warnings or impersonation.',
          es: 'Nada de publicidad, estafas, falsas alarmas ni suplantación de identidad.',
          it: 'Niente pubblicità, truffe, falsi allarmi o furti d’identità.',
          de: 'Keine Werbung, kein Betrug, keine falschen Warnungen und keine falsche Identität.',
        },
        {
          en: 'Share nothing illegal, and nothing that you have no right to share.',
          es: 'No compartas nada ilegal ni nada que no tengas derecho a compartir.',
          it: 'Non condividere nulla di illegale o che non hai il diritto di condividere.',
          de: 'Teile nichts Rechtswidriges und nichts, woran du keine Rechte hast.',
        },
      ],
    },
    {
      heading: {
        en: 'Reporting and blocking',
        es: 'Denunciar y bloquear',
        it: 'Segnalare e bloccare',
        de: 'Melden und blockieren',
      },
      paragraphs: [
        {
          en: 'We do not tolerate objectionable content or abusive users. You can report or block a pilgrim in the app. We review reports within 24 hours and may remove content or close the account. Write to us to appeal a decision.',
          es: 'No toleramos el contenido ofensivo ni a los usuarios abusivos. Puedes denunciar o bloquear a un peregrino en la app. Revisamos las denuncias en 24 horas y podemos retirar contenido o cerrar la cuenta. Escríbenos para recurrir una decisión.',
          it: 'Non tolleriamo contenuti offensivi né utenti molesti. Puoi segnalare o bloccare un pellegrino nell’app. Esaminiamo le segnalazioni entro 24 ore e possiamo rimuovere contenuti o chiudere l’account. Scrivici per contestare una decisione.',
          de: 'Wir dulden weder anstößige Inhalte noch Missbrauch. Du kannst Pilger in der App melden oder blockieren. Wir prüfen Meldungen binnen 24 Stunden und können Inhalte entfernen oder das Konto schließen. Schreib uns, um einer Entscheidung zu widersprechen.',
        },
      ],
    },
    {
      heading: { en: 'Purchases', es: 'Compras', it: 'Acquisti', de: 'Käufe' },
      paragraphs: [
        {
          en: 'A purchase is a single payment through the App Store or Google Play and belongs to one Vieira account. Unlimited opens every paid route, including later ones. The store handles refunds, and a refunded purchase no longer unlocks anything.',
          es: 'Una compra es un pago único en App Store o Google Play y pertenece a una sola cuenta de Vieira. Unlimited abre todas las rutas de pago, también las futuras. La tienda gestiona los reembolsos, y una compra reembolsada deja de desbloquear contenido.',
          it: 'Un acquisto è un pagamento unico tramite App Store o Google Play e appartiene a un solo account Vieira. Unlimited apre tutti i percorsi a pagamento, anche futuri. I rimborsi sono gestiti dallo store, e un acquisto rimborsato non sblocca più nulla.',
          de: 'Ein Kauf ist eine einmalige Zahlung über den App Store oder Google Play und gehört zu einem Vieira-Konto. Unlimited öffnet alle Kaufrouten, auch künftige. Erstattungen wickelt der Store ab; ein erstatteter Kauf schaltet nichts mehr frei.',
        },
      ],
    },
    {
      heading: {
        en: 'Availability and changes',
        es: 'Disponibilidad y cambios',
        it: 'Disponibilità e modifiche',
        de: 'Verfügbarkeit und Änderungen',
      },
      paragraphs: [
        {
          en: 'We cannot promise that Vieira is always available or free of errors. Changes to these terms are published on this page. Nothing here limits your statutory rights as a consumer.',
          es: 'No podemos garantizar que Vieira esté siempre disponible ni libre de errores. Los cambios de estas condiciones se publican en esta página. Nada de lo aquí dicho limita tus derechos legales como consumidor.',
          it: 'Non possiamo garantire che Vieira sia sempre disponibile o priva di errori. Le modifiche a questi termini sono pubblicate su questa pagina. Nulla qui limita i tuoi diritti di consumatore.',
          de: 'Wir können nicht zusagen, dass Vieira immer verfügbar oder fehlerfrei ist. Änderungen dieser Bedingungen erscheinen auf dieser Seite. Deine gesetzlichen Verbraucherrechte bleiben unberührt.',
        },
      ],
    },
  ],
};
