- substance: Acemetacin
  also: [Emflex]
  usedFor: Pain and inflammation
  reason: NSAID; also listed as slowing DAO
  profiles: [histamine, mastocytosis, salicylate]
  comment: The body turns acemetacin into indometacin, which cross-reacts with aspirin. The patient organisation SIGHI lists acemetacin as slowing DAO, the gut enzyme that breaks down histamine. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Acetylcysteine
  also: [N-acetylcysteine, NAC, Fluimucil, Mucomyst, Parvolex]
  usedFor: Loosening mucus; paracetamol overdose
  reason: Slows DAO in test-tube studies
  profiles: [histamine]
  comment: Acetylcysteine slowed DAO, the gut enzyme that breaks down histamine, by over 20% in a test-tube study, which the authors call moderate. The patient organisation SIGHI lists it for the same reason. This is no reason to delay treatment for an overdose. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: laboratory
  sources:
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Adenosine
  also: [Adenocor, Adenocard, Adenoscan]
  usedFor: Fast heart rhythms and heart tests
  reason: Can release histamine
  profiles: [mastocytosis]
  comment: An anaesthesia paper on mast cell disease notes that adenosine can release histamine, but still groups it with acceptable medicines. Tell the hospital team if you have mastocytosis, and about any past reaction to a medicine.
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Adrenaline
  also: [Epinephrine, EpiPen, Jext, Anapen, Auvi-Q]
  usedFor: Emergency treatment of anaphylaxis
  reason: Never withheld in an emergency, even with sulfite
  profiles: [sulfites]
  comment: Even if you are sensitive to sulfites, adrenaline is never withheld in an emergency. Some injections contain a sulfite, and US labelling rules state that adrenaline remains the treatment of choice for a serious allergic reaction. Follow your emergency plan, and mention your sulfite sensitivity at a routine appointment.
  evidence: regulator
  sources:
    - US Code of Federal Regulations, 21 CFR 201.22

- substance: Alcohol
  also: [Ethanol, Ethyl alcohol]
  usedFor: Solvent in liquid medicines and tinctures
  reason: Listed as a possible mast cell trigger
  profiles: [mastocytosis]
  comment: A patient web guide names alcohol as a possible mast cell trigger. A review of diet in mastocytosis found some support for alcohol as a trigger, though it was not about the amounts in medicines. If drinks give you symptoms, ask your pharmacist how much alcohol your medicine holds.
  evidence: list
  sources:
    - Patient web guide to mast cell activation syndrome (weak source)
    - Neth J Med 2005;63:244

- substance: Alcuronium
  also: [Alloferin]
  usedFor: Relaxing muscles during surgery
  reason: Strongly slows DAO in test-tube studies
  profiles: [histamine]
  comment: Alcuronium strongly slowed DAO, the gut enzyme that breaks down histamine, in a test-tube study. The patient organisation SIGHI lists it for the same reason. Before an operation, tell your anaesthetist if you have histamine intolerance, and about any past reaction.
  evidence: laboratory
  sources:
    - Agents Actions 1985;16:91, doi:10.1007/BF01983109
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Alpha blockers
  also: [Doxazosin, Prazosin, Terazosin, Tamsulosin, Alfuzosin]
  usedFor: High blood pressure and prostate symptoms
  reason: Listed as a possible mast cell trigger
  profiles: [mastocytosis]
  comment: A patient web guide names alpha blockers as possible mast cell triggers. The listing covers the whole group and shows no study. Tell your doctor or pharmacist if you have mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - Patient web guide to mast cell activation syndrome (weak source)

- substance: Alprenolol
  also: []
  usedFor: High blood pressure and angina
  reason: Beta blocker; also listed as slowing DAO
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists alprenolol as slowing DAO, the gut enzyme that breaks down histamine. It is a beta blocker, and an anaesthesia paper on mast cell disease notes that these may weaken adrenaline given for anaphylaxis. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: review
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Ambroxol
  also: [Mucosolvan]
  usedFor: Loosening mucus
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists ambroxol as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Aminophylline
  also: [Phyllocontin]
  usedFor: Asthma and COPD
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists aminophylline as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, and the listing is no reason to delay treatment for breathing trouble. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Aminopyrine
  also: [Aminophenazone, Amidopyrine]
  usedFor: Pain and fever
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Aminopyrine blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Amitriptyline
  also: [Elavil, Endep, Tryptizol]
  usedFor: Depression, nerve pain and migraine
  reason: Slows DAO in test-tube studies
  profiles: [histamine]
  comment: Amitriptyline slowed DAO, the gut enzyme that breaks down histamine, by over 20% in a test-tube study, which the authors call moderate. The patient organisation SIGHI lists it for the same reason. A test-tube result does not show whether people get symptoms. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: laboratory
  sources:
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Amodiaquine
  also: []
  usedFor: Malaria
  reason: Listed as slowing a histamine-clearing enzyme
  profiles: [histamine]
  comment: The patient organisation SIGHI lists amodiaquine as slowing HNMT, the enzyme that clears histamine inside cells. No study is shown, so this is weak evidence. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Amphetamine
  also: [Amfetamine, Dexamfetamine, Dextroamphetamine, Adderall]
  usedFor: ADHD and narcolepsy
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists amphetamine as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Amphotericin B
  also: [Amphotericin, AmBisome, Fungizone]
  usedFor: Serious fungal infections
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists amphotericin B as a medicine that can release the body's own histamine. A patient web guide also names it as a possible mast cell trigger. Neither shows a study. Tell the hospital team if you have histamine intolerance or mastocytosis, and about any past reaction to a medicine.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Patient web guide to mast cell activation syndrome (weak source)

- substance: Anticholinergics
  also: [Antimuscarinics, Oxybutynin, Tolterodine, Solifenacin, Glycopyrronium, Glycopyrrolate]
  usedFor: Bladder symptoms, cramps and drying saliva
  reason: Listed as a possible mast cell trigger
  profiles: [mastocytosis]
  comment: "A patient web guide names this group as possible mast cell triggers, without showing a study. Sources disagree: an anaesthesia paper counts two of its members as acceptable in mast cell disease. Tell your doctor or pharmacist if you have mastocytosis, and about any flushing, itching or hives after a dose."
  evidence: list
  sources:
    - Patient web guide to mast cell activation syndrome (weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Arachis oil
  also: [Peanut oil, Groundnut oil]
  usedFor: Oil in some capsules, creams, drops and injections
  reason: May hold peanut protein
  profiles: [soy, peanuts]
  comment: Arachis oil is peanut oil, and even when purified it may hold some peanut protein. European leaflets carry a warning for both peanut and soya allergy. Tell your pharmacist about either allergy, also when buying creams or ear drops.
  evidence: regulator
  sources:
    - EMA/CHMP/302620/2017 Rev. 1, annex on excipient labelling
    - Medsafe 2012, Prescriber Update 33(2):12

- substance: Articaine with adrenaline
  also: [Articaine with epinephrine, Septanest, Septocaine, Orabloc]
  usedFor: Numbing for dental work
  reason: Label warns about sulfite sensitivity
  profiles: [sulfites]
  comment: "The US label names known sulfite hypersensitivity as a contraindication for this dental injection. Tell your dentist about any reaction to sulfites before treatment. Anaphylaxis is a different matter: adrenaline is never withheld in an emergency."
  evidence: regulator
  sources:
    - Articaine and epinephrine injection, US prescribing information, 2023
    - US Code of Federal Regulations, 21 CFR 201.22

- substance: Aspirin
  also: [Acetylsalicylic acid, ASA, Disprin, Aspro Clear, Ecotrin, Cartia, Astrix]
  usedFor: Pain, fever and preventing blood clots
  reason: The main trigger in aspirin sensitivity
  profiles: [histamine, mastocytosis, salicylate]
  comment: "Aspirin is a salicylate, and a review suggests that 5 to 20% of people with chronic asthma may be sensitive to it. Sources disagree on mastocytosis: the patient organisation SIGHI lists it as a histamine releaser, yet only 1 of 50 patients reacted in a blinded challenge. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller."
  evidence: clinical
  sources:
    - Kowalski and Makowska 2006, Treat Respir Med 5:399
    - Hermans et al. 2018, Allergy 73:2055
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Atracurium
  also: [Atracurium besilate, Tracrium]
  usedFor: Relaxing muscles during surgery
  reason: Can release histamine
  profiles: [histamine, mastocytosis]
  comment: An anaesthesia paper on mast cell disease notes that atracurium can release histamine. The patient organisation SIGHI also lists it as a histamine releaser. Before an operation, tell your anaesthetist if you have histamine intolerance or mastocytosis, and about any past reaction.
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Atropine
  also: [Atropine sulfate]
  usedFor: Slow heartbeat, surgery and eye examinations
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: "The patient organisation SIGHI lists atropine as a histamine releaser, without showing a study. Sources disagree: an anaesthesia paper counts it as acceptable in mast cell disease. Tell the hospital team if you have histamine intolerance or mastocytosis, and about any past reaction to a medicine."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Barbiturates
  also: [Phenobarbital, Thiopental, Methohexital, Butalbital, Pentobarbital]
  usedFor: Anaesthesia, sedation and epilepsy
  reason: Listed as histamine releasers
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists barbiturates as histamine releasers, without showing a study. An anaesthesia paper notes histamine release for one member, thiopental. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Beta blockers
  also: [Atenolol, Bisoprolol, Carvedilol, Labetalol, Metoprolol, Nebivolol, Propranolol, Sotalol, Timolol]
  usedFor: Blood pressure, heart conditions and migraine
  reason: May weaken adrenaline given for anaphylaxis
  profiles: [histamine, mastocytosis]
  comment: "An anaesthesia paper notes that beta blockers may weaken adrenaline given for anaphylaxis. Sources disagree beyond that: the paper accepts them in mast cell disease, while the patient organisation SIGHI lists them as histamine releasers. Tell your doctor if you have had anaphylaxis or carry an adrenaline pen."
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Bile acids
  also: [Bile salts, Ursodeoxycholic acid, Ursodiol, Chenodeoxycholic acid]
  usedFor: Gallstones and some liver conditions
  reason: Listed as histamine releasers
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists bile acids as histamine releasers, without showing a study. Whether it applies to each medicine in the group is uncertain. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Bupropion
  also: [Amfebutamone, Wellbutrin, Zyban]
  usedFor: Depression and giving up smoking
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists bupropion as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Carbamazepine
  also: [Tegretol, Carbatrol]
  usedFor: Epilepsy, nerve pain and bipolar disorder
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists carbamazepine as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Cefotiam
  also: []
  usedFor: Bacterial infections
  reason: Slows DAO in test-tube studies
  profiles: [histamine]
  comment: Cefotiam markedly slowed DAO, the gut enzyme that breaks down histamine, in a test-tube study. The patient organisation SIGHI lists it for the same reason. A test-tube result does not show whether people get symptoms. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: laboratory
  sources:
    - Agents Actions 1985;16:91, doi:10.1007/BF01983109
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Cefuroxime
  also: [Zinnat, Zinacef, Ceftin]
  usedFor: Bacterial infections
  reason: Slows DAO in test-tube studies
  profiles: [histamine, mastocytosis]
  comment: "Cefuroxime markedly slowed DAO, the gut enzyme that breaks down histamine, in a test-tube study. Sources disagree on histamine release: the patient organisation SIGHI lists it, while an anaesthesia paper raises no such concern for its antibiotic family. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose."
  evidence: laboratory
  sources:
    - Agents Actions 1985;16:91, doi:10.1007/BF01983109
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Celecoxib
  also: [Celebrex]
  usedFor: Arthritis pain
  reason: Label warns about past reactions to aspirin
  profiles: [mastocytosis, salicylate]
  comment: "The label names past asthma, hives or allergy-like reactions to aspirin or other NSAIDs as a contraindication. Sources disagree on the risk: a review of people with NSAID intolerance found only 6 reactions in 208 blinded challenges. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller."
  evidence: regulator
  sources:
    - Celebrex safety information, Pfizer Canada
    - Systematic review of coxibs in NSAID intolerance, doi:10.1007/s00403-007-0757-6
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Chloroquine
  also: [Avloclor, Aralen, Nivaquine]
  usedFor: Malaria and some rheumatic conditions
  reason: Strongly slows DAO in test-tube studies
  profiles: [histamine]
  comment: Chloroquine slowed DAO, the gut enzyme that breaks down histamine, by over 90% in one test-tube study, and strongly in another. The patient organisation SIGHI also lists it as slowing HNMT, a second enzyme that clears histamine. A test-tube result does not show whether people get symptoms. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: laboratory
  sources:
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - J Neural Transm Suppl 1990;32:291
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Chlortetracycline
  also: [Aureomycin]
  usedFor: Bacterial infections
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists chlortetracycline as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Cimetidine
  also: [Tagamet]
  usedFor: Heartburn and stomach ulcers
  reason: Slows DAO in test-tube studies
  profiles: [histamine]
  comment: "Cimetidine slowed DAO, the gut enzyme that breaks down histamine, in two test-tube studies. They disagree on how much: about 50% in one, and 25% at the highest level tested in the other. It also blocks some of histamine's effects, so the overall result in a person is uncertain. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment."
  evidence: laboratory
  sources:
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - Daily variations of serum diamine oxidase and the influence of H1 and H2 blockers (abstract)
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Ciprofloxacin
  also: [Cipro, Ciproxin]
  usedFor: Bacterial infections
  reason: Its family activates mast cells in laboratory studies
  profiles: [histamine, mastocytosis]
  comment: "Ciprofloxacin belongs to the fluoroquinolones, which switch on mast cells in laboratory studies. Sources disagree on what that means for patients: the patient organisation SIGHI lists it as a histamine releaser, while an anaesthesia paper raises no such concern for the family. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose."
  evidence: laboratory
  sources:
    - Porebski et al. 2018, Front Immunol 9:3027
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Clavulanic acid
  also: [Clavulanate, Co-amoxiclav, Amoxicillin with clavulanic acid, Augmentin]
  usedFor: Bacterial infections, with an antibiotic
  reason: Strongly slows DAO in test-tube studies
  profiles: [histamine]
  comment: Clavulanic acid slowed DAO, the gut enzyme that breaks down histamine, by over 90% in one test-tube study, and strongly in another. The finding is about clavulanic acid itself, not the antibiotic that it is paired with. A test-tube result does not show whether people get symptoms. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: laboratory
  sources:
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - J Neural Transm Suppl 1990;32:291
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Codeine
  also: [Codeine phosphate, Co-codamol, Solpadol, Panadeine Forte]
  usedFor: Pain and cough
  reason: Can release histamine
  profiles: [histamine, mastocytosis]
  comment: An anaesthesia paper on mast cell disease notes that codeine can release histamine. The patient organisation SIGHI also lists it as a histamine releaser. In mastocytosis, severe reactions to opioids as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Colistin
  also: [Colistimethate sodium, Colistin mesilate, Colomycin]
  usedFor: Serious bacterial infections
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists colistin as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Cycloserine
  also: [D-cycloserine, Seromycin]
  usedFor: Tuberculosis
  reason: Strongly slows DAO in test-tube studies
  profiles: [histamine]
  comment: Cycloserine strongly slowed DAO, the gut enzyme that breaks down histamine, in a test-tube study. The patient organisation SIGHI lists it for the same reason. A test-tube result does not show whether people get symptoms. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: laboratory
  sources:
    - J Neural Transm Suppl 1990;32:291
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Dextran
  also: [Dextran 40, Dextran 70]
  usedFor: Replacing blood volume by drip
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: "The patient organisation SIGHI lists dextran as a histamine releaser, and a patient web guide names it as a possible mast cell trigger. Sources disagree: an anaesthesia paper accepts colloid drips as a group in mast cell disease, without naming dextran. Tell the hospital team if you have histamine intolerance or mastocytosis, and about any past reaction to a medicine."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Patient web guide to mast cell activation syndrome (weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Dextromethorphan
  also: [DXM, Delsym, Robitussin DM]
  usedFor: Dry cough
  reason: Listed as a possible mast cell trigger
  profiles: [mastocytosis]
  comment: A patient web guide names dextromethorphan as a possible mast cell trigger. No study is shown, so this is weak evidence. It is in many cough and cold remedies, so mention your mastocytosis to the pharmacist when you buy one.
  evidence: list
  sources:
    - Patient web guide to mast cell activation syndrome (weak source)

- substance: Diazepam
  also: [Valium, Antenex, Diastat]
  usedFor: Anxiety, muscle spasm and seizures
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: "The patient organisation SIGHI lists diazepam as slowing DAO, the gut enzyme that breaks down histamine. Sources disagree: an anaesthesia paper counts it as acceptable in mast cell disease. The listing shows no study and is no reason to delay treatment for a seizure. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Diclofenac
  also: [Voltarol, Voltaren, Cataflam]
  usedFor: Pain and inflammation
  reason: Cross-reacts with aspirin
  profiles: [histamine, mastocytosis, salicylate]
  comment: Diclofenac blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. The patient organisation SIGHI also lists it as a histamine releaser. Its effect on DAO, the gut enzyme that breaks down histamine, was very weak in a test-tube study, at under 20%. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Diflunisal
  also: [Dolobid]
  usedFor: Pain and inflammation
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Diflunisal blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Dihydralazine
  also: [Nepresol]
  usedFor: High blood pressure
  reason: Strongly slows DAO in test-tube studies
  profiles: [histamine]
  comment: Dihydralazine strongly slowed DAO, the gut enzyme that breaks down histamine, in a test-tube study. A second study measured the effect at 68%. A test-tube result does not show whether people get symptoms. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: laboratory
  sources:
    - J Neural Transm Suppl 1990;32:291
    - Daily variations of serum diamine oxidase and the influence of H1 and H2 blockers (abstract)
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Diphenhydramine
  also: [Benadryl (US), Nytol Original, ZzzQuil]
  usedFor: Allergies and short-term sleep problems
  reason: Listed as slowing a histamine-clearing enzyme
  profiles: [histamine]
  comment: "The patient organisation SIGHI lists this antihistamine as slowing HNMT, the enzyme that clears histamine inside cells. Findings point both ways: in a test-tube study it raised the activity of DAO, the gut's histamine-clearing enzyme, by 19%. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Daily variations of serum diamine oxidase and the influence of H1 and H2 blockers (abstract)

- substance: Dobutamine
  also: [Dobutrex]
  usedFor: Supporting the heart in hospital
  reason: Strongly slows DAO in test-tube studies
  profiles: [histamine]
  comment: Dobutamine strongly slowed DAO, the gut enzyme that breaks down histamine, in a test-tube study. A test-tube result does not show whether people get symptoms. Tell the hospital team if you have histamine intolerance, and about any past reaction to a medicine.
  evidence: laboratory
  sources:
    - J Neural Transm Suppl 1990;32:291

- substance: Dronabinol capsules
  also: [Marinol]
  usedFor: Sickness from chemotherapy; loss of appetite
  reason: Made with sesame oil
  profiles: [sesame]
  comment: Marinol capsules hold dronabinol in sesame oil. The US label names a past hypersensitivity reaction to sesame oil as a contraindication. Tell your doctor and pharmacist if you have a sesame allergy.
  evidence: regulator
  sources:
    - Marinol capsules, US prescribing and safety information

- substance: Dry powder inhalers with lactose
  also: [Advair Diskus, Seretide Accuhaler, Symbicort Turbohaler, Relvar Ellipta, Breo Ellipta]
  usedFor: Asthma and COPD
  reason: Lactose may carry traces of milk protein
  profiles: [dairy]
  comment: The lactose in some powder inhalers can carry traces of milk protein, and some leaflets warn about milk allergy. Reactions seem rare, but serious ones have been reported in children with milk allergy. Authors disagree on how much caution is needed. Tell your doctor or asthma nurse if you are allergic to milk.
  evidence: clinical
  sources:
    - Robles and Motheral 2014, J Pediatr Pharmacol Ther 19:206
    - J Clin Med 2022;11:7346, doi:10.3390/jcm11247346

- substance: Etodolac
  also: [Lodine]
  usedFor: Arthritis pain
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Etodolac blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Etoricoxib
  also: [Arcoxia]
  usedFor: Arthritis pain and gout
  reason: Occasionally cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Most people with NSAID intolerance tolerated etoricoxib under supervision, but a review still found 4 reactions in 56 blinded challenges. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: clinical
  sources:
    - Systematic review of coxibs in NSAID intolerance, doi:10.1007/s00403-007-0757-6
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Fenoprofen
  also: [Nalfon]
  usedFor: Pain and inflammation
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Fenoprofen blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Flu vaccines grown in eggs
  also: [Influenza vaccine, Flu jab, Flu shot, Ovalbumin]
  usedFor: Preventing flu
  reason: May hold traces of egg; reactions are rare
  profiles: [egg]
  comment: "Many flu vaccines are grown in eggs and keep a trace of egg protein. The findings are reassuring: across 27 studies, 4,172 people with egg allergy had the injected vaccine with no case of anaphylaxis. Mention your egg allergy, and how severe it has been, to the person giving the vaccine."
  evidence: review
  sources:
    - Kelso 2014, J Allergy Clin Immunol 133:1509 (abstract and the journal's summary)
    - American Academy of Allergy, Asthma and Immunology 2014, Choosing Wisely advice on vaccines in egg allergy

- substance: Flurbiprofen
  also: [Froben, Ansaid, Strefen]
  usedFor: Pain, inflammation and sore throat
  reason: Cross-reacts with aspirin
  profiles: [histamine, mastocytosis, salicylate]
  comment: Flurbiprofen blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. The patient organisation SIGHI also lists it as a histamine releaser. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Framycetin
  also: [Soframycin, Sofradex]
  usedFor: Eye, ear and skin infections
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists framycetin as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Fructose
  also: [Fruit sugar, Laevulose, Levulose, Invert sugar]
  usedFor: Sweetener in some medicines
  reason: Adds to the fructose from your food
  profiles: [fodmap, fructose]
  comment: "Some medicines are sweetened with fructose, and European leaflets warn about it for hereditary fructose intolerance, a separate and dangerous disease. In malabsorption the amount matters: in a study of 20 healthy adults, none malabsorbed 15 g and 16 malabsorbed 50 g. Sensitive people may react to less. Tell your pharmacist which condition you have, and ask how much your medicine holds."
  evidence: regulator
  sources:
    - European Medicines Agency, package leaflet information for fructose and sorbitol (summary)
    - Rao et al. 2007, Clin Gastroenterol Hepatol 5:959

- substance: Furosemide
  also: [Frusemide, Lasix]
  usedFor: Fluid retention and heart failure
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists furosemide as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Gadolinium contrast agents
  also: [Gadolinium chelates, MRI contrast, Gadobutrol, Gadovist, Dotarem]
  usedFor: MRI scans
  reason: Listed as histamine releasers
  profiles: [histamine, mastocytosis]
  comment: "The patient organisation SIGHI lists gadolinium contrast agents as histamine releasers, without showing a study. Sources disagree: an anaesthesia paper counts contrast media in general as acceptable in mast cell disease. Tell the scanning team beforehand about your condition and any past reaction to contrast."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Gelatine drips
  also: [Succinylated gelatin, Gelofusine, Haemaccel, Polygeline]
  usedFor: Replacing blood volume
  reason: From animals; listed as a histamine releaser
  profiles: [histamine, mastocytosis, meat, pork, beef]
  comment: "The patient organisation SIGHI lists gelatine given by drip as a histamine releaser, without showing a study. Sources disagree: an anaesthesia paper counts it as acceptable in mast cell disease. Gelatine comes from animals, so tell the hospital team about any allergy to gelatine or meat as well as your condition."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - GOV.UK 2025, Vaccines and porcine gelatine

- substance: Gelatine in capsules and vaccines
  also: [Gelatin, Porcine gelatine, Bovine gelatine, Fluenz]
  usedFor: Capsule shells and vaccine stabiliser
  reason: Made from pigs, cattle, poultry or fish
  profiles: [fish, meat, pork, beef]
  comment: Gelatine is made from animal collagen and is in many capsules and some vaccines, such as the nasal flu vaccine Fluenz, which uses pork gelatine. A review found that some vaccines hold enough to cause a reaction in people with gelatine allergy. Mention any gelatine, meat or fish allergy before a vaccination, and ask your pharmacist which animal a product's gelatine comes from.
  evidence: review
  sources:
    - GOV.UK 2025, Vaccines and porcine gelatine
    - Kelso 2014, J Allergy Clin Immunol 133:1509 (abstract and the journal's summary)

- substance: Glyceryl trinitrate
  also: [GTN, Nitroglycerin, Nitrolingual, Nitrostat, Anginine]
  usedFor: Angina
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists glyceryl trinitrate as a medicine that can release the body's own histamine. No study is shown, and the listing is no reason to delay treatment for chest pain. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Haloperidol
  also: [Haldol, Serenace]
  usedFor: Psychosis, agitation and sickness
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists haloperidol as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Hydralazine
  also: [Apresoline, Alphapress]
  usedFor: High blood pressure and heart failure
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists hydralazine as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Hydroxyethyl starch
  also: [HES, Hetastarch, Voluven]
  usedFor: Replacing blood volume by drip
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: "The patient organisation SIGHI lists hydroxyethyl starch as a histamine releaser, without showing a study. Sources disagree: an anaesthesia paper counts it as acceptable in mast cell disease. Tell the hospital team if you have histamine intolerance or mastocytosis, and about any past reaction to a medicine."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Hyoscine
  also: [Scopolamine, Hyoscine hydrobromide, Kwells, Scopoderm, Transderm Scop]
  usedFor: Travel sickness and drying saliva
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists hyoscine as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Ibuprofen
  also: [Nurofen, Brufen, Advil, Motrin, Calprofen]
  usedFor: Pain, fever and inflammation
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Ibuprofen blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. It had no effect on DAO, the gut enzyme that breaks down histamine, in a test-tube study, though the patient organisation SIGHI lists NSAIDs in general as histamine releasers. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Indometacin
  also: [Indomethacin, Indocid, Indocin]
  usedFor: Pain, inflammation and gout
  reason: Cross-reacts with aspirin
  profiles: [histamine, mastocytosis, salicylate]
  comment: Indometacin blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. The patient organisation SIGHI also lists it as a histamine releaser. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Isoniazid
  also: [INH, Rifinah, Rifater]
  usedFor: Tuberculosis
  reason: Slows DAO; patients have reacted to food
  profiles: [histamine]
  comment: People taking isoniazid have reacted to fish, cheese and wine. It slows DAO, the gut enzyme that breaks down histamine, and also MAO, which clears tyramine. A test-tube study put its effect on DAO at over 20%. Tell your tuberculosis team about your histamine intolerance and any flushing, headache or palpitations after meals.
  evidence: clinical
  sources:
    - Drug Intell Clin Pharm 1982;16:617, doi:10.1177/106002808201600718
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Isotretinoin capsules
  also: [Roaccutane, Accutane, Oratane]
  usedFor: Severe acne
  reason: Made with refined soya oil
  profiles: [soy, peanuts]
  comment: "The capsules contain highly refined soya oil, and UK and European leaflets generally warn about both soya and peanut allergy. Sources disagree: the British Association of Dermatologists sees no obstacle in peanut allergy alone, and asks for an allergy specialist's advice in severe soya allergy. Tell your dermatologist about either allergy and how severe it has been."
  evidence: review
  sources:
    - British Association of Dermatologists 2023, Isotretinoin and soya allergy

- substance: Ketoprofen
  also: [Orudis, Oruvail]
  usedFor: Pain and inflammation
  reason: Cross-reacts with aspirin
  profiles: [histamine, mastocytosis, salicylate]
  comment: Ketoprofen blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. The patient organisation SIGHI also lists it as a histamine releaser. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Ketorolac
  also: [Toradol, Acular]
  usedFor: Short-term pain relief; eye inflammation
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Ketorolac blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. An anaesthesia paper on mast cell disease lists it as raising leukotrienes, one of the chemicals that mast cells release. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Lactose
  also: [Lactose monohydrate, Anhydrous lactose, Milk sugar]
  usedFor: Filler in tablets and capsules
  reason: Milk sugar; can add up across medicines
  profiles: [fodmap, lactose, dairy]
  comment: Lactose is a common filler, and one study found that several medicines together can supply over 10 g a day. Most people who digest it poorly manage 12 g at once, but some react to less than 6 g. It can also carry stray milk protein, which matters in milk allergy. Tell your pharmacist whether you have an intolerance or an allergy, and ask how much your medicines hold in all.
  evidence: regulator
  sources:
    - Eadala et al. 2009, Aliment Pharmacol Ther 29:677
    - EFSA Journal 2010;8(9):1777
    - Medsafe 2023, Excipients in Medicines
    - Kelso 2014, J Allergy Clin Immunol 133:1509 (abstract and the journal's summary)

- substance: Levofloxacin
  also: [Levaquin, Tavanic]
  usedFor: Bacterial infections
  reason: Its family activates mast cells in laboratory studies
  profiles: [histamine, mastocytosis]
  comment: "Levofloxacin belongs to the fluoroquinolones, which switch on mast cells in laboratory studies. Sources disagree on what that means for patients: the patient organisation SIGHI lists it as a histamine releaser, while an anaesthesia paper raises no such concern for the family. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose."
  evidence: laboratory
  sources:
    - Porebski et al. 2018, Front Immunol 9:3027
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Lidocaine with adrenaline
  also: [Lidocaine with epinephrine, Lignocaine with adrenaline, Lignospan]
  usedFor: Numbing for dental work and minor surgery
  reason: Can contain a sulfite
  profiles: [sulfites]
  comment: "US labels for these dental cartridges list potassium metabisulfite, which can cause allergy-like reactions in susceptible people. Tell your dentist or doctor about any reaction to sulfites before treatment. Anaphylaxis is a different matter: adrenaline is never withheld in an emergency."
  evidence: regulator
  sources:
    - Lidocaine and epinephrine dental injection, US prescribing information, 2024
    - US Code of Federal Regulations, 21 CFR 201.22

- substance: Mannitol
  also: [E421]
  usedFor: Filler and sweetener, often in chewable tablets
  reason: A polyol that can speed up the gut
  profiles: [fodmap, mannitol]
  comment: Mannitol in medicines is the same polyol as in food. In a study of eight healthy men, a drink with about 2.3 g cut the time taken to pass through the small bowel by 34%, and smaller amounts had less effect. Tell your pharmacist about any bloating or loose stools, and ask how much your medicine holds.
  evidence: clinical
  sources:
    - Adkin et al. 1995, Pharm Res 12:393

- substance: Meclofenamic acid
  also: [Meclofenamate, Meclomen]
  usedFor: Pain and inflammation
  reason: Cross-reacts with aspirin
  profiles: [histamine, mastocytosis, salicylate]
  comment: Meclofenamic acid blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. The patient organisation SIGHI also lists it as a histamine releaser. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Medicines given around surgery
  also: [General anaesthetic, General anesthetic, Anaesthesia, Anesthesia, Sedation]
  usedFor: Operations and procedures
  reason: Severe reactions reported in mastocytosis
  profiles: [mastocytosis]
  comment: A European position paper notes occasional fatal anaphylaxis around surgery in people with mastocytosis, but finds the evidence of a link limited. An anaesthesia paper counts many of the medicines used as acceptable, and stresses planning ahead. Tell your surgeon and anaesthetist early about your mastocytosis and any past reaction.
  evidence: review
  sources:
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Mefenamic acid
  also: [Ponstan, Ponstel]
  usedFor: Period pain and other pain
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Mefenamic acid blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Meloxicam
  also: [Mobic]
  usedFor: Arthritis pain
  reason: May cross-react with aspirin at high doses
  profiles: [mastocytosis, salicylate]
  comment: Meloxicam acts mainly on one of the two enzymes that aspirin blocks. Aspirin-sensitive people may still react to high doses, usually less severely. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Mesalazine
  also: [Mesalamine, 5-ASA, 5-aminosalicylic acid, Asacol, Pentasa, Octasa, Salofalk, Lialda, Rowasa]
  usedFor: Ulcerative colitis
  reason: A salicylate relative; some enemas hold sulfite
  profiles: [salicylate, sulfites]
  comment: The US label for Rowasa, a mesalazine enema, names hypersensitivity to salicylates or sulfites as a contraindication. That product contains potassium metabisulfite, but ingredients differ between forms and brands. Even with sulfite sensitivity, adrenaline is never withheld in an emergency. Tell your bowel specialist about any reaction to aspirin or sulfites.
  evidence: regulator
  sources:
    - Rowasa rectal suspension, US prescribing information

- substance: Metamizole
  also: [Dipyrone, Novalgin, Nolotil]
  usedFor: Pain and fever
  reason: Slows DAO in test-tube studies
  profiles: [histamine, mastocytosis, salicylate]
  comment: Metamizole slowed DAO, the gut enzyme that breaks down histamine, by over 20% in a test-tube study, which the authors call moderate. The patient organisation SIGHI lists its family, the pyrazolones, as histamine releasers. It is also a close relative of aminopyrine, which cross-reacts with aspirin. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: laboratory
  sources:
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.

- substance: Methohexital
  also: [Methohexitone, Brevital]
  usedFor: Starting an anaesthetic
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists methohexital as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Before an operation, tell your anaesthetist if you have histamine intolerance or mastocytosis, and about any past reaction.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Metoclopramide
  also: [Maxolon, Reglan, Pramin]
  usedFor: Nausea and vomiting
  reason: Slows DAO very weakly in a test-tube study
  profiles: [histamine]
  comment: "The patient organisation SIGHI lists metoclopramide as slowing DAO, the gut enzyme that breaks down histamine. Sources disagree on how much this matters: a test-tube study found only a very weak effect, under 20%. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment."
  evidence: laboratory
  sources:
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Mivacurium
  also: [Mivacron]
  usedFor: Relaxing muscles during surgery
  reason: Can release histamine
  profiles: [histamine, mastocytosis]
  comment: An anaesthesia paper on mast cell disease notes that mivacurium can release histamine. The patient organisation SIGHI also lists it as a histamine releaser. Before an operation, tell your anaesthetist if you have histamine intolerance or mastocytosis, and about any past reaction.
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Morphine
  also: [Oramorph, MST Continus, MS Contin, Zomorph, Sevredol, Kapanol]
  usedFor: Severe pain
  reason: Can release histamine
  profiles: [histamine, mastocytosis]
  comment: An anaesthesia paper on mast cell disease notes that morphine can release histamine. The patient organisation SIGHI also lists it as a histamine releaser. In mastocytosis, severe reactions to opioids as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Nabumetone
  also: [Relifex, Relafen]
  usedFor: Arthritis pain
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Nabumetone blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Naproxen
  also: [Naprosyn, Aleve, Anaprox, Naprogesic]
  usedFor: Pain and inflammation
  reason: Cross-reacts with aspirin
  profiles: [histamine, mastocytosis, salicylate]
  comment: Naproxen blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. The patient organisation SIGHI also lists it as a histamine releaser. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Nefopam
  also: [Acupan]
  usedFor: Pain
  reason: May raise mast cell chemicals
  profiles: [histamine, mastocytosis]
  comment: "An anaesthesia paper groups nefopam with NSAIDs as raising leukotrienes, one of the chemicals that mast cells release. Sources disagree: a table in the journal Thorax says that it does not block the enzymes that NSAIDs act on. The patient organisation SIGHI also lists it as a histamine releaser. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose."
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.

- substance: Neomycin
  also: [Neomycin sulfate]
  usedFor: Bacterial infections
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists neomycin as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Nimesulide
  also: [Aulin]
  usedFor: Pain and inflammation
  reason: May cross-react with aspirin at high doses
  profiles: [mastocytosis, salicylate]
  comment: Nimesulide acts mainly on one of the two enzymes that aspirin blocks. Aspirin-sensitive people may still react to high doses, usually less severely. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Noscapine
  also: [Narcotine]
  usedFor: Dry cough
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists noscapine as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: NSAIDs
  also: [Non-steroidal anti-inflammatory drugs, Anti-inflammatories, Aspirin, Ibuprofen, Naproxen, Diclofenac, Indometacin]
  usedFor: Pain, fever and inflammation
  reason: Many cross-react with aspirin
  profiles: [histamine, mastocytosis, salicylate]
  comment: "Many of these anti-inflammatory painkillers can set off breathing reactions in people who are sensitive to aspirin. The patient organisation SIGHI lists them as histamine releasers, and occasional fatal anaphylaxis has been reported in mastocytosis. Sources disagree on that risk: a European position paper finds the evidence limited, and only 1 of 50 patients reacted in a blinded aspirin challenge. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller."
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - Hermans et al. 2018, Allergy 73:2055
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Opioids
  also: [Opiates, Morphine, Codeine, Dihydrocodeine, Pethidine, Tramadol, Oxycodone, Hydrocodone, Fentanyl, Buprenorphine]
  usedFor: Moderate to severe pain
  reason: Some can release histamine
  profiles: [histamine, mastocytosis]
  comment: "A European position paper notes occasional fatal anaphylaxis after opioids in mastocytosis, but finds the evidence of a link limited. Sources disagree on the group: the patient organisation SIGHI lists it whole as releasing histamine, while an anaesthesia paper says this of only some members. Tell your doctor about your condition, which opioids you have had and how you got on with each."
  evidence: review
  sources:
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Orciprenaline
  also: [Metaproterenol, Alupent]
  usedFor: Asthma
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists orciprenaline as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, and the listing is no reason to delay treatment for breathing trouble. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Pancuronium
  also: [Pavulon]
  usedFor: Relaxing muscles during surgery
  reason: Strongly slows DAO in test-tube studies
  profiles: [histamine]
  comment: "Pancuronium strongly slowed DAO, the gut enzyme that breaks down histamine, in two test-tube reports. Sources disagree on what follows: the patient organisation SIGHI lists it as a problem, while an anaesthesia paper accepts it in mast cell disease. Before an operation, tell your anaesthetist if you have histamine intolerance, and about any past reaction."
  evidence: laboratory
  sources:
    - Agents Actions 1985;16:91, doi:10.1007/BF01983109
    - J Neural Transm Suppl 1990;32:291
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Papaverine
  also: []
  usedFor: Spasm of blood vessels or the gut
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists papaverine as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Paracetamol
  also: [Acetaminophen, APAP, Panadol, Tylenol, Calpol, Panamax]
  usedFor: Pain and fever
  reason: A few aspirin-sensitive people react to high doses
  profiles: [salicylate]
  comment: Paracetamol acts only weakly on the enzymes that aspirin blocks, but a small share of aspirin-sensitive people react to high doses. A review of aspirin-sensitive asthma regards it as usually tolerated at doses under 1000 mg. An anaesthesia paper counts it as acceptable in mast cell disease. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Kowalski and Makowska 2006, Treat Respir Med 5:399
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Pentamidine
  also: [Pentacarinat, NebuPent, Pentam]
  usedFor: Pneumocystis pneumonia and parasitic infections
  reason: Strongly slows DAO in test-tube studies
  profiles: [histamine]
  comment: Pentamidine strongly slowed DAO, the gut enzyme that breaks down histamine, in a test-tube study. The patient organisation SIGHI lists it for the same reason. A test-tube result does not show whether people get symptoms. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: laboratory
  sources:
    - J Neural Transm Suppl 1990;32:291
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Pethidine
  also: [Meperidine, Demerol]
  usedFor: Severe pain, including in labour
  reason: Can release histamine
  profiles: [histamine, mastocytosis]
  comment: An anaesthesia paper on mast cell disease notes that pethidine can release histamine. The patient organisation SIGHI also lists it as a histamine releaser. In mastocytosis, severe reactions to opioids as a group have been reported, though evidence of a link is limited. Tell your doctor, anaesthetist or midwife about your condition and any past reaction.
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Phenobarbital
  also: [Phenobarbitone, Luminal]
  usedFor: Epilepsy
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists phenobarbital as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Pilocarpine
  also: [Salagen, Isopto Carpine]
  usedFor: Glaucoma and dry mouth
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists pilocarpine as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Pirenzepine
  also: [Gastrozepin]
  usedFor: Stomach ulcers
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists pirenzepine as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Piroxicam
  also: [Feldene]
  usedFor: Arthritis pain
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Piroxicam blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Polymyxin B
  also: [Polymyxin B sulfate]
  usedFor: Bacterial infections
  reason: Can release histamine
  profiles: [histamine, mastocytosis]
  comment: An anaesthesia paper on mast cell disease notes that polymyxin B can release histamine. The patient organisation SIGHI also lists it as a histamine releaser. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Potassium bisulfite
  also: [Potassium bisulphite, Potassium hydrogen sulfite, E228]
  usedFor: Antioxidant that keeps some medicines stable
  reason: A sulfite; can cause allergy-like reactions
  profiles: [sulfites]
  comment: Potassium bisulfite can cause allergy-like reactions, sometimes severe, in susceptible people, most often those with asthma. US prescription labels must warn of it. Tell your doctor, dentist and pharmacist about any reaction to sulfites. Some adrenaline injections contain a sulfite, but adrenaline is never withheld in an emergency.
  evidence: regulator
  sources:
    - US Code of Federal Regulations, 21 CFR 201.22

- substance: Potassium metabisulfite
  also: [Potassium metabisulphite, E224]
  usedFor: Antioxidant that keeps some medicines stable
  reason: A sulfite; can cause allergy-like reactions
  profiles: [sulfites]
  comment: Potassium metabisulfite can cause allergy-like reactions, sometimes severe, in susceptible people, most often those with asthma. US prescription labels must warn of it. Tell your doctor, dentist and pharmacist about any reaction to sulfites. Some adrenaline injections contain a sulfite, but adrenaline is never withheld in an emergency.
  evidence: regulator
  sources:
    - US Code of Federal Regulations, 21 CFR 201.22

- substance: Povidone
  also: [Polyvinylpyrrolidone, PVP, Polyvidone, E1201]
  usedFor: Binder in tablets and capsules
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: "The patient organisation SIGHI lists povidone as a histamine releaser, without showing a study. Sources disagree in part: an anaesthesia paper accepts the antiseptic povidone-iodine in mast cell disease. If you have reacted to several unrelated tablets, ask your pharmacist whether they share a filler."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Prilocaine
  also: [Citanest, EMLA]
  usedFor: Numbing the skin or gums
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: "The patient organisation SIGHI lists prilocaine as slowing DAO, the gut enzyme that breaks down histamine. Sources disagree: an anaesthesia paper counts local anaesthetics as acceptable in mast cell disease. Tell your doctor or dentist about your condition and any past reaction to a numbing medicine."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Procaine
  also: [Novocaine, Novocain]
  usedFor: Local anaesthesia
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: "The patient organisation SIGHI lists procaine as a histamine releaser, without showing a study. Sources disagree: an anaesthesia paper counts local anaesthetics as acceptable in mast cell disease. Tell your doctor or dentist about your condition and any past reaction to a numbing medicine."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Promethazine
  also: [Phenergan, Avomine]
  usedFor: Allergies, sickness and sleep problems
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists promethazine as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, and promethazine is itself an antihistamine, so the overall effect in a person is uncertain. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Propafenone
  also: [Arythmol, Rythmol]
  usedFor: Irregular heart rhythms
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists propafenone as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Propofol
  also: [Diprivan]
  usedFor: Anaesthesia and sedation
  reason: Made with egg lecithin and soya oil
  profiles: [soy, egg, peanuts]
  comment: "Propofol is carried in soya oil and egg lecithin, and six unconfirmed case reports raised concern about egg, soya and peanut allergy. Sources disagree: a Danish study found no sign of a reaction in 171 anaesthetics given to 99 adults sensitised to these foods. Tell your anaesthetist about your food allergies and how severe they have been."
  evidence: clinical
  sources:
    - Asserhøj et al. 2016, Br J Anaesth 116:77

- substance: Protamine
  also: [Protamine sulfate]
  usedFor: Reversing the blood thinner heparin
  reason: Can release histamine
  profiles: [histamine, mastocytosis]
  comment: An anaesthesia paper on mast cell disease notes that protamine can release histamine, but still groups it with acceptable medicines. The patient organisation SIGHI also lists it as a histamine releaser. Tell the hospital team if you have histamine intolerance or mastocytosis, and about any past reaction to a medicine.
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Pyrazolones
  also: [Phenazone, Antipyrine, Propyphenazone, Metamizole, Aminopyrine]
  usedFor: Pain and fever
  reason: Listed as histamine releasers
  profiles: [histamine, mastocytosis, salicylate]
  comment: The patient organisation SIGHI lists pyrazolones as histamine releasers, without showing a study. One member, aminopyrine, is also named in the journal Thorax as cross-reacting with aspirin. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.

- substance: Quinidine
  also: [Quinidine sulfate, Quinidine gluconate]
  usedFor: Irregular heart rhythms
  reason: Listed as slowing DAO
  profiles: [histamine]
  comment: The patient organisation SIGHI lists quinidine as slowing DAO, the gut enzyme that breaks down histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Quinine
  also: [Quinine sulfate, Qualaquin]
  usedFor: Malaria and night cramps
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists quinine as a medicine that can release the body's own histamine. A patient web guide also names it as a possible mast cell trigger. Neither shows a study. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Patient web guide to mast cell activation syndrome (weak source)

- substance: Reserpine
  also: [Serpasil]
  usedFor: High blood pressure
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists reserpine as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Rifampicin
  also: [Rifampin, Rifadin, Rimactane]
  usedFor: Tuberculosis and other infections
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists rifampicin as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Rifaximin
  also: [Xifaxan, Targaxan]
  usedFor: Gut infections, IBS and hepatic encephalopathy
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists rifaximin as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Salsalate
  also: [Disalcid]
  usedFor: Arthritis pain
  reason: A few aspirin-sensitive people react to high doses
  profiles: [mastocytosis, salicylate]
  comment: Salsalate is a salicylate that acts only weakly on the enzymes that aspirin blocks. A small share of aspirin-sensitive people react to high doses. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Sesame oil
  also: [Sesamum indicum oil, Refined sesame oil]
  usedFor: Oil in some capsules, liquids and injections
  reason: Can matter in sesame allergy
  profiles: [sesame]
  comment: Some medicines are dissolved in sesame oil. New Zealand's regulator names it as a risk for people who have had anaphylaxis to sesame, and the US label of one such medicine carries a warning. Tell your doctor and pharmacist about your sesame allergy, also before an injection.
  evidence: regulator
  sources:
    - Medsafe 2023, Excipients in Medicines
    - Marinol capsules, US prescribing and safety information

- substance: Sodium bisulfite
  also: [Sodium bisulphite, Sodium hydrogen sulfite, E222]
  usedFor: Antioxidant that keeps some medicines stable
  reason: A sulfite; can cause allergy-like reactions
  profiles: [sulfites]
  comment: Sodium bisulfite can cause allergy-like reactions, sometimes severe, in susceptible people, most often those with asthma. US prescription labels must warn of it. Tell your doctor, dentist and pharmacist about any reaction to sulfites. Some adrenaline injections contain a sulfite, but adrenaline is never withheld in an emergency.
  evidence: regulator
  sources:
    - US Code of Federal Regulations, 21 CFR 201.22

- substance: Sodium metabisulfite
  also: [Sodium metabisulphite, E223]
  usedFor: Antioxidant that keeps some medicines stable
  reason: A sulfite; can cause allergy-like reactions
  profiles: [sulfites]
  comment: Sodium metabisulfite can cause allergy-like reactions, sometimes severe, in susceptible people, most often those with asthma. US prescription labels must warn of it. Tell your doctor, dentist and pharmacist about any reaction to sulfites. Some adrenaline injections contain a sulfite, but adrenaline is never withheld in an emergency.
  evidence: regulator
  sources:
    - US Code of Federal Regulations, 21 CFR 201.22

- substance: Sodium sulfite
  also: [Sodium sulphite, E221]
  usedFor: Antioxidant that keeps some medicines stable
  reason: A sulfite; can cause allergy-like reactions
  profiles: [sulfites]
  comment: Sodium sulfite can cause allergy-like reactions, sometimes severe, in susceptible people, most often those with asthma. US prescription labels must warn of it. Tell your doctor, dentist and pharmacist about any reaction to sulfites. Some adrenaline injections contain a sulfite, but adrenaline is never withheld in an emergency.
  evidence: regulator
  sources:
    - US Code of Federal Regulations, 21 CFR 201.22

- substance: Sorbitol
  also: [E420, Glucitol, Sorbitol solution]
  usedFor: Sweetener in syrups and chewable tablets
  reason: Can upset the gut and loosen stools
  profiles: [fodmap, fructose, sorbitol]
  comment: One survey found sorbitol in 54 of 129 liquid medicines, and over 10 g at once upsets the gut of many adults. Sensitive people may react to less, especially alongside fructose. Labels warn of a laxative effect and of a risk in hereditary fructose intolerance, a separate and dangerous disease. Tell your pharmacist which condition you have, and ask how much your medicine holds.
  evidence: regulator
  sources:
    - Ann Pharmacother 1993;27:269, doi:10.1177/106002809302700301
    - Docusol Constipation Relief solution, UK summary of product characteristics

- substance: Soya oil and lecithin
  also: [Soybean oil, Soy oil, Soya lecithin, Soy lecithin]
  usedFor: Oil or emulsifier in capsules and drips
  reason: Made from soya; leaflets also name peanut allergy
  profiles: [soy, peanuts]
  comment: "The UK regulator warns that soya oil in medicines may cause severe reactions in allergic people, and leaflets generally name peanut allergy too. Sources disagree on the size of the risk: a review found reactions to food-derived fillers rare, because little protein remains. Tell your pharmacist about either allergy, as ingredients differ between brands."
  evidence: regulator
  sources:
    - MHRA Drug Safety Update 2012;5(8):S2
    - Medsafe 2023, Excipients in Medicines
    - British Association of Dermatologists 2023, Isotretinoin and soya allergy
    - Kelso 2014, J Allergy Clin Immunol 133:1509 (abstract and the journal's summary)

- substance: Sulindac
  also: [Clinoril]
  usedFor: Arthritis pain
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Sulindac blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Suxamethonium
  also: [Succinylcholine, Anectine]
  usedFor: Relaxing muscles during surgery
  reason: Listed as a histamine releaser; sources disagree
  profiles: [histamine, mastocytosis]
  comment: "The patient organisation SIGHI lists suxamethonium as a histamine releaser, without showing a study. Sources disagree: an anaesthesia paper counts it as acceptable in mast cell disease. Its effect on DAO, the gut enzyme that breaks down histamine, was very weak in one test-tube study and absent in another. Before an operation, tell your anaesthetist if you have histamine intolerance or mastocytosis, and about any past reaction."
  evidence: list
  sources:
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - Agents Actions 1985;16:91, doi:10.1007/BF01983109
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Teicoplanin
  also: [Targocid]
  usedFor: Serious bacterial infections
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists teicoplanin as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Tetracaine
  also: [Amethocaine, Ametop]
  usedFor: Numbing the skin or eye
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: "The patient organisation SIGHI lists tetracaine as a histamine releaser, without showing a study. Sources disagree: an anaesthesia paper counts local anaesthetics as acceptable in mast cell disease. Tell your doctor or dentist about your condition and any past reaction to a numbing medicine."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Thiamine
  also: [Thiamin, Vitamin B1, Pabrinex]
  usedFor: Vitamin B1 deficiency
  reason: Listed as a histamine releaser when injected
  profiles: [histamine, mastocytosis]
  comment: "The patient organisation SIGHI lists injected thiamine as releasing histamine and slowing DAO, the gut enzyme that breaks it down. Sources disagree on how much this matters: a test-tube study found only a very weak effect on DAO, under 20%. Mention your condition before a vitamin injection or drip."
  evidence: list
  sources:
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Thiopental
  also: [Thiopentone, Pentothal]
  usedFor: Starting an anaesthetic
  reason: Can release histamine
  profiles: [histamine, mastocytosis]
  comment: An anaesthesia paper on mast cell disease notes that thiopental can release histamine. The patient organisation SIGHI lists it as releasing histamine and slowing its breakdown, but marks the entry as uncertain. Before an operation, tell your anaesthetist if you have histamine intolerance or mastocytosis, and about any past reaction.
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Tolmetin
  also: [Tolectin]
  usedFor: Arthritis pain
  reason: Cross-reacts with aspirin
  profiles: [mastocytosis, salicylate]
  comment: Tolmetin blocks the same enzymes as aspirin and can set off breathing reactions in aspirin-sensitive people, even with a first low dose. In mastocytosis, severe reactions to anti-inflammatory painkillers as a group have been reported, though evidence of a link is limited. Tell your doctor or pharmacist about your condition and any wheezing, hives or swelling after a painkiller.
  evidence: review
  sources:
    - Thorax, Table 4 on NSAIDs that cross-react with aspirin, after Szczeklik et al.
    - Bonadonna et al. 2015, ENDA/EAACI position paper, Allergy 70:755

- substance: Topiramate
  also: [Topamax]
  usedFor: Epilepsy and preventing migraine
  reason: Listed as a histamine releaser
  profiles: [histamine, mastocytosis]
  comment: The patient organisation SIGHI lists topiramate as a medicine that can release the body's own histamine. No study is shown, so this is weak evidence. Tell your doctor or pharmacist if you have histamine intolerance or mastocytosis, and about any flushing, itching or hives after a dose.
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Tubocurarine
  also: [D-tubocurarine, Curare]
  usedFor: Relaxing muscles during surgery
  reason: Strongly slows DAO in test-tube studies
  profiles: [histamine, mastocytosis]
  comment: Tubocurarine strongly slowed DAO, the gut enzyme that breaks down histamine, in a test-tube study. The patient organisation SIGHI also lists it as a histamine releaser. Before an operation, tell your anaesthetist if you have histamine intolerance or mastocytosis, and about any past reaction.
  evidence: laboratory
  sources:
    - Agents Actions 1985;16:91, doi:10.1007/BF01983109
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Vancomycin
  also: [Vancocin]
  usedFor: Serious bacterial infections
  reason: Can release histamine
  profiles: [histamine, mastocytosis]
  comment: An anaesthesia paper on mast cell disease notes that vancomycin can release histamine. In laboratory studies it switches on mast cells directly, with no allergy involved. Tell the hospital team about your condition and any flushing or itching during a past drip.
  evidence: review
  sources:
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)
    - Porebski et al. 2018, Front Immunol 9:3027
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Verapamil
  also: [Securon, Isoptin, Calan]
  usedFor: Blood pressure, angina and heart rhythm
  reason: Slows DAO in test-tube studies
  profiles: [histamine]
  comment: Verapamil slowed DAO, the gut enzyme that breaks down histamine, by about 50% in a test-tube study. The patient organisation SIGHI lists it for the same reason. A test-tube result does not show whether people get symptoms. Tell your doctor or pharmacist about your histamine intolerance, and if your symptoms get worse during treatment.
  evidence: laboratory
  sources:
    - Leitner, Zoernpfenning and Missbichler 2014, Clin Transl Allergy 4(Suppl 3):P23
    - SIGHI list of incompatible active substances (patient organisation, weak source)

- substance: Wheat starch
  also: [Amylum tritici, Gluten]
  usedFor: Filler in some tablets
  reason: Made from wheat; can hold a little gluten
  profiles: [gluten, wheat]
  comment: Wheat starch in a medicine can carry a little gluten. European leaflets state how much, and may say "gluten-free" only below 20 parts per million. That limit is about gluten and does not settle the question for wheat allergy. Tell your pharmacist whether you have coeliac disease or a wheat allergy.
  evidence: regulator
  sources:
    - European Medicines Agency 2018, Wheat starch (containing gluten) used as an excipient (summary)
    - Medsafe 2023, Excipients in Medicines

- substance: X-ray contrast media
  also: [Iodinated contrast, Contrast dye, CT contrast, Iohexol, Omnipaque, Iodixanol, Visipaque]
  usedFor: CT scans and X-ray examinations
  reason: Listed as histamine releasers
  profiles: [histamine, mastocytosis]
  comment: "The patient organisation SIGHI lists X-ray contrast media as histamine releasers, without showing a study. Sources disagree: an anaesthesia paper counts contrast media in general as acceptable in mast cell disease. Tell the scanning team beforehand about your condition and any past reaction to contrast."
  evidence: list
  sources:
    - SIGHI list of incompatible active substances (patient organisation, weak source)
    - Management of a Parturient with Mast Cell Activation Syndrome, 2018, article 8920921, Table 5 (case report)

- substance: Yellow fever vaccine
  also: [Stamaril, YF-Vax]
  usedFor: Preventing yellow fever
  reason: Contains egg protein
  profiles: [egg]
  comment: This vaccine is made in eggs and holds enough egg protein to matter in egg allergy. UK and US allergy societies describe specialist testing and supervised vaccination for people who need it. Tell the travel clinic about your egg allergy well before your trip.
  evidence: review
  sources:
    - British Society for Allergy and Clinical Immunology, Yellow fever vaccine and egg allergy
    - American Academy of Allergy, Asthma and Immunology 2014, Choosing Wisely advice on vaccines in egg allergy
