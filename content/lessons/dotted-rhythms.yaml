title: Dotted rhythms and upbeats
durationMin: 8
steps:
  - title: Long, short
    text: >-
      A dotted quarter note lasts a beat and a half. A single eighth, with a flag instead of a beam,
      usually fills the half beat left over. Hold through “1, 2” and play the short note on “and”.
    teaches: [beats:1.5]
    example:
      abc: 'G,3/2 A,/ B, | A,3 |'
      key: G
      meter: 3/4
      focus: 1
  - title: Where is the short note?
    text: When do you play the highlighted eighth note?
    example:
      abc: 'D,3/2 E,/ G, |'
      key: G
      meter: 3/4
      focus: 2
      description: One bar of 3/4. A dotted quarter note, the highlighted eighth, then a quarter.
    question:
      choices: [Between clicks 1 and 2, On click 2, Between clicks 2 and 3]
      answer: Between clicks 2 and 3
      hint: The dotted note is longer than one beat, so it is still sounding at the second click.
      explanation: Wait until you have heard the second click, then move.
  - title: Starting before the bar
    text: >-
      Many tunes begin with an upbeat, a note that leads into the first full bar. Count “1, 2” and
      come in on 3. Play it up-bow, starting near the middle, so that the strong beat gets a
      down-bow.
    teaches: [pickup]
    example:
      abc: 'uD, | vG,3/2 A,/ B, | A,2'
      key: G
      meter: 3/4
      focus: 1
exercise:
  score: the-road-home
  text: >-
    The count-in has five clicks, “1, 2, 3, 1, 2”, and you come in on 3. Save bow on each dotted
    note, and give the eighth only a light, short stroke. Let it lean forward into the next note,
    like the first syllable of “again”.
