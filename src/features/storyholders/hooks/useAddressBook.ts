import { useQuery } from '@tanstack/react-query';
import { entryName } from '@domain/contacts/importing';
import { searchText } from '@domain/contacts/search';
import { showToast } from '@/components/Toast';
import { useServices } from '@/services/services';
import type { Contacts, ContactsAccess, RawContact } from '@/services/contacts';

export interface ListedContact {
  contact: RawContact;
  name: string;
  /** Starts with the name, so the list is ordered by it too. */
  searchText: string;
}

interface AddressBook {
  access: ContactsAccess;
  listed: ListedContact[];
}

// Only what a row needs to be found is worked out here. Its numbers are read once it is drawn.
function list(contacts: RawContact[]): ListedContact[] {
  const listed = contacts
    .map((contact) => {
      const name = entryName(contact);
      return { contact, name, searchText: searchText([name, ...contact.emails], contact.phones) };
    })
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));
  const isNamed = ({ contact }: ListedContact): boolean => contact.name.trim() !== '';
  return [...listed.filter(isNamed), ...listed.filter((entry) => !isNamed(entry))];
}

async function read(contacts: Contacts): Promise<AddressBook> {
  const access = await contacts.permission.check();
  const open = access === 'granted' || access === 'limited';
  return { access, listed: open ? list(await contacts.list()) : [] };
}

interface AddressBookState {
  book: AddressBook | undefined;
  failed: boolean;
  busy: boolean;
  retry: () => void;
  ask: () => void;
  chooseMore: () => void;
}

/** Read again on each return to the app, and forgotten as soon as the screen closes. */
export function useAddressBook(): AddressBookState {
  const { contacts } = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['addressBook'],
    queryFn: () => read(contacts),
    networkMode: 'always',
    structuralSharing: false,
    retry: false,
    gcTime: 0,
  });

  function readAfter(prompt: Promise<unknown>): void {
    prompt.then(
      () => refetch(),
      () => showToast('Your phone could not open its contacts. Please try again.', 'error'),
    );
  }

  return {
    book: data,
    failed: isError,
    busy: isFetching,
    retry: () => void refetch(),
    ask: () => readAfter(contacts.permission.request()),
    chooseMore: () => readAfter(contacts.chooseMore()),
  };
}
