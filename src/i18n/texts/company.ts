import { bilingual } from '../bilingual';

export const company = bilingual(
  {
    title: 'Header of your PDFs',
    name: 'Company name',
    nameHint: 'Heads each document, with your address and phone',
    address: 'Company address',
    phone: 'Phone',
    email: 'Email',
    other: 'Tax no. or web',
    offer: 'Your letterhead (optional)',
    logo: 'Logo',
    logoHint: 'Choose an image',
    logoChange: 'Choose another image',
    removeLogo: 'Remove logo',
  },
  {
    title: 'Kopf Ihrer PDFs',
    name: 'Firmenname',
    nameHint: 'Steht mit Anschrift und Telefon auf jedem Dokument',
    address: 'Firmenanschrift',
    phone: 'Telefon',
    email: 'E-Mail',
    other: 'Steuernr., Web',
    offer: 'Ihr Briefkopf (optional)',
    logo: 'Logo',
    logoHint: 'Bild wählen',
    logoChange: 'Anderes Bild wählen',
    removeLogo: 'Logo entfernen',
  },
);
