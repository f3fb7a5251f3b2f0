import type { LegalDocument } from './LegalDocument';

export const DELETION_REQUEST: LegalDocument = {
  title: {
    en: 'Delete your account',
    es: 'Elimina tu cuenta',
    it: 'Elimina il tuo account',
    de: 'Konto löschen',
  },
  summary: {
    en: 'You can delete your Vieira account and its data in the app, or ask us to do it. It cannot be undone.',
    es: 'Puedes eliminar tu cuenta de Vieira y sus datos en la app, o pedirnos que lo hagamos. No se puede deshacer.',
    it: 'Puoi eliminare il tuo account Vieira e i suoi dati nell’app, o chiederlo a noi. Non si può annullare.',
    de: 'Du kannst dein Vieira-Konto samt Daten in der App löschen oder uns darum bitten. Das lässt sich nicht rückgängig machen.',
  },
  updatedOn: '2027-01-09',
  sections: [
    {
      heading: { en: 'In the app', es: 'En la app', it: 'Nell’app', de: 'In der App' },
      listTag: 'ol',
      paragraphs: [
        {
          en: 'Open Profile and choose Delete account.',
          es: 'Abre Perfil y elige Eliminar cuenta.',
          it: 'Apri Profilo e scegli Elimina account.',
          de: 'Öffne Profil und wähle Konto löschen.',
        },
        {
          en: 'Confirm with your password or an emailed code. Deletion starts at once.',
          es: 'Confirma con tu contraseña o un código por correo. El borrado empieza al instante.',
          it: 'Conferma con la password o un codice via email. L’eliminazione inizia subito.',
          de: 'Bestätige mit deinem Passwort oder einem E-Mail-Code. Die Löschung beginnt sofort.',
        },
      ],
    },
    {
      heading: { en: 'Without the app', es: 'Sin la app', it: 'Senza l’app', de: 'Ohne die App' },
      paragraphs: [
        {
          en: 'Write to the address below from the email address of your account. We reply to confirm that the request is yours, and delete the account within 30 days.',
          es: 'Escribe a la dirección de abajo desde el correo de tu cuenta. Te responderemos para confirmar que la petición es tuya y eliminaremos la cuenta en un plazo de 30 días.',
          it: 'Scrivi all’indirizzo qui sotto dall’email del tuo account. Ti risponderemo per confermare che la richiesta è tua ed elimineremo l’account entro 30 giorni.',
          de: 'Schreib von der E-Mail-Adresse deines Kontos an die Adresse unten. Wir fragen zur Bestätigung nach und löschen das Konto innerhalb von 30 Tagen.',
        },
      ],
    },
    {
      heading: {
        en: 'What is erased',
        es: 'Qué se borra',
        it: 'Cosa viene cancellato',
        de: 'Was gelöscht wird',
      },
      paragraphs: [
        {
          en: 'Your follow links stop first. Then we erase your profile, sign-in, walks, tracks, journal, photos, stamps, places, routes, posts, connections, conversations, followers’ messages and purchase references.',
          es: 'Primero dejan de funcionar tus enlaces. Después borramos tu perfil, acceso, caminos, recorridos, diario, fotos, sellos, lugares, rutas, avisos, contactos, conversaciones, mensajes de seguidores y referencias de compra.',
          it: 'Prima si disattivano i tuoi link. Poi cancelliamo profilo, accesso, cammini, tracce, diario, foto, timbri, luoghi, percorsi, post, contatti, conversazioni, messaggi di chi ti segue e riferimenti degli acquisti.',
          de: 'Zuerst enden deine Begleiter-Links. Dann löschen wir Profil, Zugang, Wanderungen, Strecken, Tagebuch, Fotos, Stempel, Orte, Routen, Beiträge, Kontakte, Unterhaltungen, Grüße von Begleitern und Kaufkennungen.',
        },
      ],
    },
    {
      heading: { en: 'What remains', es: 'Qué se conserva', it: 'Cosa rimane', de: 'Was bleibt' },
      paragraphs: [
        {
          en: 'We keep a one-way hash of the account’s id with the date, our host’s request logs until they expire, and abuse reports already emailed to us. Hikes in your health app stay there. Any phone other than the one you deleted from keeps its copy until you remove the app.',
          es: 'Conservamos un hash irreversible del identificador de la cuenta con la fecha, los registros del alojamiento hasta que caducan y las denuncias ya recibidas por correo. Las caminatas siguen en tu app de salud. Cualquier móvil distinto del usado para el borrado conserva su copia hasta que desinstales la app.',
          it: 'Conserviamo un hash irreversibile dell’identificativo dell’account con la data, i log dell’hosting fino alla scadenza e le segnalazioni già ricevute via email. Le escursioni restano nella tua app per la salute. Ogni telefono diverso da quello usato per l’eliminazione conserva la sua copia finché non rimuovi l’app.',
          de: 'Wir behalten einen Einweg-Hash der Kontokennung mit Datum, die Zugriffsprotokolle unseres Hosters bis zu ihrem Ablauf und bereits an uns gemailte Meldungen. Wanderungen in deiner Gesundheits-App bleiben dort. Jedes Handy außer dem, auf dem du gelöscht hast, behält seine Kopie, bis du die App entfernst.',
        },
      ],
    },
  ],
};
