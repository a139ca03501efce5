/** What a column can mean. `headings` is a space-separated list of results of `normalizeHeading`. */
export const importFields = {
  name: {
    label: 'Owner’s name',
    headings: 'name names fullname displayname contactname owner',
  },
  firstName: { label: 'First name', headings: 'firstname givenname forename first' },
  lastName: { label: 'Surname', headings: 'lastname familyname surname last' },
  email: { label: 'Email', headings: 'email emailaddress email1value primaryemail contactemail' },
  phone: {
    label: 'Phone',
    headings:
      'phone mobile mob tel telephone mobilephone cellphone homephone primaryphone secondaryphone contactnumber contactphone phone1value',
  },
  address: {
    label: 'Address',
    headings:
      'address homeaddress address1 address2 addressline1 addressline2 addressline3 street streetaddress homestreet address1formatted address1street',
  },
  town: { label: 'Town or county', headings: 'town city towncity county state homecity address1city' },
  postcode: { label: 'Postcode', headings: 'postcode postalcode zip zipcode homepostalcode address1postalcode' },
  dogName: { label: 'Dogs’ names', headings: 'dog dogname dognames nameofdog' },
  dogBreed: { label: 'Breed', headings: 'breed breeds dogbreed dogbreeds' },
  dogBirthDate: {
    label: 'Dog’s birth date',
    headings: 'dob dateofbirth birthdate dogdob dogbirthdate dogbirthday dogdateofbirth',
  },
  dogAge: { label: 'Dog’s age in years', headings: 'age dogage' },
  dogTemperament: { label: 'Temperament', headings: 'temperament behaviour' },
  dogDiet: { label: 'Diet', headings: 'diet food feeding' },
  dogMedicalNotes: { label: 'Medical notes', headings: 'medicalnotes medical medication health allergies' },
  walkRate: { label: 'Walk rate', headings: 'walkrate walkprice rate price fee rateperwalk priceperwalk' },
  sitRate: {
    label: 'Sit rate a night',
    headings: 'sitrate sittingrate boardingrate nightrate nightlyrate overnightrate ratepernight',
  },
  balance: {
    label: 'Balance owed',
    headings: 'balance openingbalance balanceowed balancedue owes owed amountowed outstanding',
  },
  credit: { label: 'Opening credit', headings: 'credit prepaid' },
  vetName: { label: 'Vet', headings: 'vet vetname vetpractice vetsurgery veterinarian' },
  vetPhone: { label: 'Vet’s phone', headings: 'vetphone vettel vettelephone vetnumber' },
  emergencyName: { label: 'Emergency contact', headings: 'emergency emergencyname' },
  emergencyPhone: {
    label: 'Emergency phone',
    headings: 'emergencyphone emergencytel emergencymobile emergencynumber emergencyprimaryphone',
  },
  emergencyRelation: {
    label: 'Relationship',
    headings: 'relationship relation emergencyrelationship',
  },
  entryInstructions: {
    label: 'Entry instructions',
    headings:
      'entryinstructions entry entrycode accessinstructions access accessnotes keysafe keysafecode lockbox lockboxcode doorcode alarmcode',
  },
  isInactive: { label: 'Inactive (yes or no)', headings: 'inactive' },
  clientReference: { label: 'Client ID', headings: 'ownerid' },
  dogReference: { label: 'Dog ID', headings: 'dogid' },
} satisfies Record<string, { label: string; headings: string }>;

export type ImportField = keyof typeof importFields;

/** The meaning of each column, by index. A null column is not imported. */
export type ColumnMapping = readonly (ImportField | null)[];

export const importFieldNames = Object.keys(importFields) as readonly ImportField[];
