export interface Licence {
  name: string;
  /** Null for a font or a data set. */
  version: string | null;
  /** An SPDX identifier, as the package declares it. */
  licence: string;
  /** Empty when the package ships no licence file. */
  text: string;
}
