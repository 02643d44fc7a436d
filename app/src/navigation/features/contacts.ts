import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { ContactFormScreen } from "../../components/contact/contact-form-screen";
import { ContactsScreen } from "../../components/contact/contacts-screen";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const contactScreens = {
  Contacts: screen("contacts", ContactsScreen),
  ContactForm: screen("contacts/edit", ContactFormScreen, "admin"),
};

export const contactPreload: Preload = () => [preloadList(contactRoutes.list)];
