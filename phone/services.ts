// What the app needs from the phone besides Bluetooth and storage. The entry hands each one in.

export type PickedFile = {
  name: string;
  /** In bytes. It is known before reading, so that a huge file can be refused unread. */
  size: number;
  readText(): Promise<string>;
};

export interface Files {
  /** Offers the text as a file in the share sheet. Resolves when the sheet closes, sent or not. */
  share(name: string, text: string, mimeType: string): Promise<void>;
  /** Lets the user choose a file of any type. Resolves with null if they choose none. */
  pick(): Promise<PickedFile | null>;
}

export type PhoneServices = { files: Files };
