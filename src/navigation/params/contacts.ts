export type ContactParams = {
  Contacts: undefined;
};
